import { CATEGORY_ICON_COLOR, type CategoryNode } from '@lookabout/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { CONTROL_HEIGHT } from '@/constants/theme';
import { CategoryArtwork } from '../CategoryArtwork';

const GLYPH_SIZE = 84;
const SKYLINE_HEIGHT = 80;
const FAR_ROOFS_PATH =
  'M0 80V40h18V30h8v10h14l16-16 16 16v8h14V22l9-22 9 22v30h30l12-10 12 10v10h76V50l14-12 14 12h22V26h7v6h7v-6h7v6h7v-6h7v20h16l16-14 16 14h23v34z';
const NEAR_ROOFS_PATH =
  'M0 80V62l16-14 16 14h12V52h6v-6h12v6h6v14h26l14-12 14 12v6h130V66l14-12 14 12h18V56h34v8l16-14 16 14h8V54h18v26z';

/** The header picture of a place without a photo. */
export function SkylineArtwork({ category }: { category: CategoryNode }): ReactElement {
  return (
    <CategoryArtwork category={category} glyphSize={GLYPH_SIZE} style={styles.artwork}>
      <Svg
        width="100%"
        height={SKYLINE_HEIGHT}
        viewBox="0 0 390 80"
        preserveAspectRatio="none"
        style={styles.skyline}
      >
        <Path d={FAR_ROOFS_PATH} fill={CATEGORY_ICON_COLOR} opacity={0.14} />
        <Path d={NEAR_ROOFS_PATH} fill={CATEGORY_ICON_COLOR} opacity={0.24} />
      </Svg>
    </CategoryArtwork>
  );
}

const styles = StyleSheet.create({
  artwork: { paddingTop: CONTROL_HEIGHT },
  skyline: { position: 'absolute', left: 0, bottom: 0 },
});
