import type { LinkingOptions } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Linking } from 'react-native';
import { DEEP_LINK_PREFIX } from '@/constants/config';
import type { StackParams } from '@/constants/navigation';

const LINKING_OPTIONS: LinkingOptions<StackParams> = {
  prefixes: [DEEP_LINK_PREFIX],
  config: { initialRouteName: 'Tabs', screens: { PlaceDetail: 'places/:placeId' } },
};

/** A link that arrives before the navigator mounts replaces the launch URL. */
export function useLinkingOptions(isNavigatorMounted: boolean): LinkingOptions<StackParams> {
  const [options, setOptions] = useState(LINKING_OPTIONS);

  useEffect(() => {
    if (isNavigatorMounted) return;
    const subscription = Linking.addEventListener('url', ({ url }) =>
      setOptions({ ...LINKING_OPTIONS, getInitialURL: () => url }),
    );
    return () => subscription.remove();
  }, [isNavigatorMounted]);

  return options;
}
