import { useIsMutating } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { useBeforeUnload, useBlocker, type BlockerFunction } from 'react-router';
import { DiscardChangesDialog } from '@/components/DiscardChangesDialog';
import { hasUnsavedChanges } from '@/hooks/use-unsaved-changes';

const shouldBlockNavigation: BlockerFunction = ({ currentLocation, nextLocation }) =>
  currentLocation.pathname !== nextLocation.pathname && hasUnsavedChanges();

function confirmUnload(event: BeforeUnloadEvent): void {
  if (hasUnsavedChanges()) event.preventDefault();
}

/** Asks before a navigation or a page unload discards unsaved changes. */
export function NavigationGuard(): ReactElement {
  const blocker = useBlocker(shouldBlockNavigation);
  useBeforeUnload(confirmUnload);

  // A save that was under way, such as that of a caption on blur, makes the question obsolete.
  const isSaving = useIsMutating() > 0;
  useEffect(() => {
    if (!isSaving && !hasUnsavedChanges()) blocker.proceed?.();
  }, [blocker, isSaving]);

  return (
    <DiscardChangesDialog
      isOpen={blocker.state === 'blocked'}
      onDiscard={() => blocker.proceed?.()}
      onCancel={() => blocker.reset?.()}
    />
  );
}
