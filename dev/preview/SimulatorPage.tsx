import { useFonts } from 'expo-font';
import type { ReactElement } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { FONT_SOURCES } from '@/app/initialize-app';
import { StreetBackdrop } from '@/components/StreetBackdrop';
import { SPACING, THEMES } from '@/constants/theme';
import { ThemeContext } from '@/contexts/theme-context';
import { SimulatorPanel } from '../simulator/panel/SimulatorPanel';

/** The query differs from this page's, because a browser refuses to nest a page in itself. */
const PHONE_URL_QUERY = '?framed';

export function SimulatorPage(): ReactElement {
  const theme = THEMES[useColorScheme() === 'dark' ? 'dark' : 'light'];
  const [areFontsLoaded] = useFonts(FONT_SOURCES);
  return (
    <ThemeContext value={theme}>
      <View style={[styles.page, { backgroundColor: theme.colors.background }]}>
        <StreetBackdrop />
        <View>
          <iframe title="Phone" className="phone-frame" src={location.pathname + PHONE_URL_QUERY} />
        </View>
        {areFontsLoaded && <SimulatorPanel />}
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxl + SPACING.sm,
  },
});
