import { useEffect } from 'react';

// The router supports one blocker, and a screen can have several forms.
const changeChecks = new Set<() => boolean>();

/** Makes `NavigationGuard` ask before a navigation while `hasChanges` returns true. */
export function useUnsavedChanges(hasChanges: () => boolean): void {
  useEffect(() => {
    changeChecks.add(hasChanges);
    return () => void changeChecks.delete(hasChanges);
  }, [hasChanges]);
}

export function hasUnsavedChanges(): boolean {
  return [...changeChecks].some((hasChanges) => hasChanges());
}
