import type { ComponentProps, ReactElement } from 'react';
import { AppText } from '@/components/AppText';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/theme';

/** One line with limited text scaling, so that the overlay leaves the picture visible. */
export function OverlayText(props: ComponentProps<typeof AppText>): ReactElement {
  return <AppText numberOfLines={1} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} {...props} />;
}
