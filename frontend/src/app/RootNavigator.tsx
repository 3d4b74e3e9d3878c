import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type LinkingOptions,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { DEEP_LINK_PREFIX } from '@/constants/config';
import type { StackParams } from '@/constants/navigation';
import type { Theme } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';
import { useHasContent } from '@/features/sync';
import { AboutScreen } from './screens/AboutScreen';
import { AppearanceScreen } from './screens/AppearanceScreen';
import { ContactScreen } from './screens/ContactScreen';
import { DirectionsScreen } from './screens/DirectionsScreen';
import { FirstLaunchScreen } from './screens/FirstLaunchScreen';
import { LanguageScreen } from './screens/LanguageScreen';
import { LookAroundScreen } from './screens/LookAroundScreen';
import { NoteEditorScreen } from './screens/NoteEditorScreen';
import { PlaceDetailScreen } from './screens/PlaceDetailScreen';
import { ShoppingGuideScreen } from './screens/ShoppingGuideScreen';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParams>();

const LINKING: LinkingOptions<StackParams> = {
  prefixes: [DEEP_LINK_PREFIX],
  config: { initialRouteName: 'Tabs', screens: { PlaceDetail: 'places/:placeId' } },
};

function createNavigationTheme({ name, colors }: Theme): NavigationTheme {
  const baseTheme = name === 'dark' ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
}

export function RootNavigator(): ReactElement {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const isMotionReduced = useReducedMotion();

  // The container reads the launch URL when it mounts, so a deep link survives the first download.
  if (!useHasContent()) return <FirstLaunchScreen />;
  return (
    <NavigationContainer theme={navigationTheme} linking={LINKING}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="ShoppingGuide" component={ShoppingGuideScreen} />
        <Stack.Screen name="PlaceDetail" component={PlaceDetailScreen} />
        <Stack.Screen name="NoteEditor" component={NoteEditorScreen} />
        <Stack.Screen
          name="Directions"
          component={DirectionsScreen}
          options={{ gestureEnabled: false }}
        />
        <Stack.Screen
          name="LookAround"
          component={LookAroundScreen}
          options={{ gestureEnabled: false }}
        />
        <Stack.Screen name="Contact" component={ContactScreen} />
        <Stack.Screen name="Appearance" component={AppearanceScreen} />
        <Stack.Screen name="Language" component={LanguageScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
