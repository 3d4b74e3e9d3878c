import { CATEGORY_ICON_COLOR, type CategoryNode } from '@lookabout/domain';
import { memo, useId, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Defs, Pattern, Rect } from 'react-native-svg';
import { applyOpacity, createTextShadow, OVERLAY_COLORS } from '@/constants/theme';
import { CategoryGlyph } from './CategoryIcon';

const DOT_SPACING = 8;
const GLYPH_SHADOW_COLOR = applyOpacity(OVERLAY_COLORS.text, 0.6);
const GLYPH_SHADOW_SCALE = 0.06;

const DotPattern = memo(function DotPattern(): ReactElement {
  const patternId = useId();
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <Pattern
          id={patternId}
          width={DOT_SPACING}
          height={DOT_SPACING}
          patternUnits="userSpaceOnUse"
        >
          <Rect x={3} y={3} width={2} height={2} fill={CATEGORY_ICON_COLOR} opacity={0.12} />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
    </Svg>
  );
});

interface CategoryArtworkProps extends PropsWithChildren {
  category: CategoryNode;
  glyphSize: number;
  style?: StyleProp<ViewStyle>;
}

/** Fills its parent where a place has no photo. `children` are drawn behind the glyph. */
export function CategoryArtwork({
  category,
  glyphSize,
  style,
  children,
}: CategoryArtworkProps): ReactElement {
  const shadowOffset = Math.round(glyphSize * GLYPH_SHADOW_SCALE);
  return (
    <View style={[styles.artwork, { backgroundColor: category.color }, style]} aria-hidden>
      <DotPattern />
      {children}
      <CategoryGlyph
        category={category}
        size={glyphSize}
        style={[createTextShadow(GLYPH_SHADOW_COLOR, shadowOffset), { padding: shadowOffset }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
