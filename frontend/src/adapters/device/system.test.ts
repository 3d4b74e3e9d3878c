import { setStringAsync } from 'expo-clipboard';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openURL } from 'expo-linking';
import { getLocales, type Locale } from 'expo-localization';
import { AccessibilityInfo, BackHandler, Share } from 'react-native';
import { deviceSystem } from './system';

jest.mock('expo-clipboard');
jest.mock('expo-haptics');
jest.mock('expo-keep-awake');
jest.mock('expo-linking');
jest.mock('expo-localization');

describe('deviceSystem', () => {
  it('rejects a URL that no app handles', async () => {
    jest.mocked(openURL).mockRejectedValue(new Error('No activity found'));

    await expect(deviceSystem.openUrl('tel:+441632960000')).rejects.toThrow('No activity found');
  });

  it('passes text to the share sheet', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

    await deviceSystem.shareText('Town Museum');

    expect(share).toHaveBeenCalledWith({ message: 'Town Museum' });
  });

  it('copies text to the clipboard', async () => {
    await deviceSystem.copyText('1 High Street');

    expect(setStringAsync).toHaveBeenCalledWith('1 High Street');
  });

  it('plays a light haptic', () => {
    jest.mocked(impactAsync).mockResolvedValue();

    deviceSystem.playHaptic();

    expect(impactAsync).toHaveBeenCalledWith(ImpactFeedbackStyle.Light);
  });

  it.each([
    [true, activateKeepAwakeAsync],
    [false, deactivateKeepAwake],
  ])('sets keep-awake to %s', (isEnabled, expectedFunction) => {
    jest.mocked(expectedFunction).mockResolvedValue();

    deviceSystem.setKeepAwake(isEnabled);

    expect(expectedFunction).toHaveBeenCalledTimes(1);
  });

  it('reports a screen reader that is already on', async () => {
    jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(true);

    const isEnabled = await new Promise((resolve) => deviceSystem.watchScreenReader(resolve));

    expect(isEnabled).toBe(true);
  });

  it('reports an intercepted back press as handled', () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const onPress = jest.fn();
    deviceSystem.interceptBackButton(onPress);

    const isHandled = addListener.mock.lastCall![1]();

    expect(onPress).toHaveBeenCalledTimes(1);
    expect(isHandled).toBe(true);
  });

  it('omits a locale without a language code', () => {
    const locales = ['fr', null, 'de'].map((languageCode) => ({ languageCode }));
    jest.mocked(getLocales).mockReturnValue(locales as [Locale, ...Locale[]]);

    expect(deviceSystem.getLanguageCodes()).toEqual(['fr', 'de']);
  });
});
