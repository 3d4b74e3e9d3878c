import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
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
import { useLinkingOptions } from './use-linking-options';

const Stack = createNativeStackNavigator<StackParams>();

function createNavigationTheme({ name, colors }: Theme): NavigationTheme {
  const baseTheme = name === 'dark' ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
}

export function RootNavigator(): ReactElement {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const isMotionReduced = useReducedMotion();
  const hasContent = useHasContent();
  const linkingOptions = useLinkingOptions(hasContent);

  if (!hasContent) return <FirstLaunchScreen />;
  return (
    <NavigationContainer theme={navigationTheme} linking={linkingOptions}>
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
