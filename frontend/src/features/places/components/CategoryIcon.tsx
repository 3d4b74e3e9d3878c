import { CATEGORY_ICON_COLOR, FALLBACK_CATEGORY_ICON, type CategoryNode } from '@lookabout/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type TextStyle, type ViewStyle } from 'react-native';
import { Icon, isIconName, type IconName } from '@/components/Icon';
import { SHAPE } from '@/constants/theme';

const GLYPH_SCALE = 0.68;

type CategoryAppearance = Pick<CategoryNode, 'icon' | 'color'>;

interface CategoryGlyphProps {
  category: CategoryAppearance;
  size: number;
  style?: StyleProp<TextStyle>;
}

export function getCategoryIconName({ icon }: CategoryAppearance): IconName {
  return isIconName(icon) ? icon : FALLBACK_CATEGORY_ICON;
}

export function CategoryGlyph({ category, size, style }: CategoryGlyphProps): ReactElement {
  return <Icon name={getCategoryIconName(category)} size={size} style={[styles.glyph, style]} />;
}

interface CategoryIconProps {
  category: CategoryAppearance;
  size: number;
  style?: StyleProp<ViewStyle>;
}

/** The category's glyph on a square of its colour. */
export function CategoryIcon({ category, size, style }: CategoryIconProps): ReactElement {
  return (
    <View
      style={[styles.square, { width: size, height: size, backgroundColor: category.color }, style]}
    >
      <CategoryGlyph category={category} size={Math.round(size * GLYPH_SCALE)} />
    </View>
  );
}

const styles = StyleSheet.create({
  glyph: { color: CATEGORY_ICON_COLOR },
  square: { alignItems: 'center', justifyContent: 'center', borderRadius: SHAPE.radius },
});
