import { setStringAsync } from 'expo-clipboard';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openSettings, openURL } from 'expo-linking';
import { getLocales } from 'expo-localization';
import { AccessibilityInfo, BackHandler, Share } from 'react-native';
import { logRejection } from '@/services/logger';
import type { SystemAdapter } from '../system';

export const deviceSystem: SystemAdapter = {
  async openUrl(url) {
    await openURL(url);
  },
  openSettings,
  async shareText(text) {
    await Share.share({ message: text });
  },
  async copyText(text) {
    await setStringAsync(text);
  },
  playHaptic: () => logRejection('playHaptic', impactAsync(ImpactFeedbackStyle.Light)),
  setKeepAwake: (isEnabled) =>
    logRejection('setKeepAwake', isEnabled ? activateKeepAwakeAsync() : deactivateKeepAwake()),
  watchScreenReader(onChange) {
    logRejection('watchScreenReader', AccessibilityInfo.isScreenReaderEnabled().then(onChange));
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', onChange);
    return () => subscription.remove();
  },
  interceptBackButton(onPress) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return () => subscription.remove();
  },
  getLanguageCodes: () => getLocales().flatMap((locale) => locale.languageCode ?? []),
};
