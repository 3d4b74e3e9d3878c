import type { ComponentProps, ReactElement } from 'react';
import { AppText } from '@/components/AppText';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/theme';

/** Text with limited scaling, so that the banner and the panel leave the route visible. */
export function TripText(props: ComponentProps<typeof AppText>): ReactElement {
  return <AppText maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} {...props} />;
}
