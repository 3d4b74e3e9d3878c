export { OptionList } from './components/OptionList';
export { PermissionRow } from './components/PermissionRow';
export { useSelectedTheme } from './hooks/use-selected-theme';
export { useSettingsEffects } from './hooks/use-settings-effects';
export { resolveLanguage } from './services/resolve-language';
export { loadSettings } from './services/settings-storage';
export { MAX_RADIUS_M, MIN_RADIUS_M, updateSettings, useSettings, type Settings } from './store';
