import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { SHAPE } from '@/constants/theme';
import { createStylesHook } from '@/hooks/create-styles-hook';
import { DottedRule } from './DottedRule';

interface CardSegmentProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
}

/** One row's slice of a card, for a virtualized list whose rows have no common parent. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={isLast && styles.lastContainer}>
      <View
        style={[styles.shadow, isFirst && styles.firstShadow, isLast && styles.bottomCorners]}
      />
      <View
        style={[
          styles.segment,
          isFirst && styles.firstSegment,
          isLast && [styles.lastSegment, styles.bottomCorners],
        ]}
      >
        {!isFirst && <DottedRule />}
        {children}
      </View>
    </View>
  );
}

const { borderWidth, radius, shadowOffset } = SHAPE;

const useStyles = createStylesHook((colors) => ({
  lastContainer: { paddingBottom: shadowOffset },
  shadow: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: shadowOffset,
    right: -shadowOffset,
    backgroundColor: colors.cardShadow,
  },
  firstShadow: { top: shadowOffset, borderTopRightRadius: radius },
  segment: {
    overflow: 'hidden',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderLeftWidth: borderWidth,
    borderRightWidth: borderWidth,
  },
  firstSegment: {
    borderTopWidth: borderWidth,
    borderTopLeftRadius: radius,
    borderTopRightRadius: radius,
  },
  lastSegment: { borderBottomWidth: borderWidth },
  bottomCorners: { borderBottomLeftRadius: radius, borderBottomRightRadius: radius },
}));
