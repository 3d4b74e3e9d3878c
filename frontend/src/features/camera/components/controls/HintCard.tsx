import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { createTextShadow, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/create-styles-hook';
import type { Side } from '../../types';
import { OverlayText } from '../OverlayText';

const ICON_SIZE = 40;
const MAX_WIDTH = 288;
const MAX_LINE_COUNT = 3;

interface HintCardProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
  /** Moves the card, icon first, to this edge of the picture. */
  side?: Side;
}

/** Says why the picture has no markers. `children` are the action that leads on. */
export function HintCard({ icon, title, message, side, children }: HintCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Card style={[styles.card, side && styles[side]]}>
      <View style={[styles.content, side === 'right' && styles.reversedContent]}>
        <Icon name={icon} size={ICON_SIZE} style={styles.icon} />
        <View accessible aria-live="polite" style={styles.texts}>
          <OverlayText variant="bodyStrong" numberOfLines={MAX_LINE_COUNT}>
            {title}
          </OverlayText>
          <OverlayText variant="caption" color="textSecondary" numberOfLines={MAX_LINE_COUNT}>
            {message}
          </OverlayText>
        </View>
      </View>
      {children}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { alignSelf: 'center', maxWidth: MAX_WIDTH, gap: SPACING.md, padding: SPACING.md },
  left: { alignSelf: 'flex-start' },
  right: { alignSelf: 'flex-end' },
  content: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  reversedContent: { flexDirection: 'row-reverse' },
  icon: { ...createTextShadow(colors.emphasisShadow), padding: SPACING.xs / 2 },
  texts: { flexShrink: 1 },
}));
