import { MAP_COLORS } from '@lookabout/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { useTheme } from '@/contexts/theme-context';

const RIVER_PATH = 'M-20 330C70 290 130 345 220 305S340 215 420 235';
const PARKS_PATH = 'M262 62l70-14 22 76-34 38-52-20zM34 622l84-24 26 74-46 52-70-20z';
const ROADS_PATH =
  'M-10 168C90 150 200 205 400 150M-10 470C110 430 250 480 400 400M-10 770C120 760 260 660 400 690M170-10C200 140 165 260 190 400S150 660 215 860';
const LANES_PATH =
  'M52-10l18 170-14 110M108 164l10 112M-10 72l188-20 222-32M244 42l12 132 6 76M338 163l12 40M60 452l-8-84M118 450l6-78M52 402l138-4 92-30 118-56M268 330l22 110 18 126-14 118 26 176M348 290l14 124M-10 556l188-18 130 28 92-22M84 450l14 96 20 52M168 640l132-14 100-14M96 750l18 110M196 790l108-24 96 22';

/** A faint street plan behind a screen that has little content. */
export function StreetBackdrop(): ReactElement {
  const { name, colors } = useTheme();
  const mapColors = MAP_COLORS[name];
  return (
    <View style={styles.backdrop} aria-hidden>
      <Svg width="100%" height="100%" viewBox="0 0 390 844" preserveAspectRatio="xMidYMid slice">
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path d={PARKS_PATH} fill={mapColors.green} />
          <Path d={RIVER_PATH} stroke={mapColors.water} strokeWidth={46} />
          <Path d={LANES_PATH} stroke={colors.border} strokeWidth={2} />
          <Path d={ROADS_PATH} stroke={colors.border} strokeWidth={6} />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, opacity: 0.28, pointerEvents: 'none' },
});
