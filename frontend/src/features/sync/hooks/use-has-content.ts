import { useSync } from '../store';

export function useHasContent(): boolean {
  return useSync((state) => state.hasContent);
}
