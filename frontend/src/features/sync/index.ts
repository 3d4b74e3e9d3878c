export { ClearStorageRow } from './components/ClearStorageRow';
export { DownloadBanner } from './components/DownloadBanner';
export { FirstSyncStatus } from './components/FirstSyncStatus';
export { SyncCard } from './components/SyncCard';
export { useAutomaticSync } from './hooks/use-automatic-sync';
export { useHasContent } from './hooks/use-has-content';
export { useTileUrlTemplate, useWalkingGraphPath } from './hooks/use-offline-package';
export { loadSyncedData, runBackgroundSync } from './services/sync-actions';
