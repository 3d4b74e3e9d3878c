export { PlaceBrowser } from './components/PlaceBrowser';
export { usePlaceActions } from './hooks/use-place-actions';
export { getEditorPath, useTablePath } from './hooks/use-table-path';
