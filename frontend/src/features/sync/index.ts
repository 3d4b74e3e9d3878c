export { useAutomaticSync } from './hooks/use-automatic-sync';
export { useHasContent } from './hooks/use-has-content';
export { useTileUrlTemplate, useWalkingGraphPath } from './hooks/use-offline-package';
export { loadSyncedData, runBackgroundSync } from './services/sync-actions';
