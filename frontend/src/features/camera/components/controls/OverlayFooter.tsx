import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { CONTROL_HEIGHT, SCREEN_MARGIN, SPACING } from '@/constants/theme';
import type { Side } from '../../types';

export interface OverlayFooterProps {
  /** Adds a button for each side. */
  onTurn?: (side: Side) => void;
  bottomInset?: number;
}

/** `children` fill the panel. The row of `notice` keeps its height, so the label rows stay. */
export function OverlayFooter({
  notice,
  onTurn,
  bottomInset = 0,
  children,
}: PropsWithChildren<OverlayFooterProps & { notice: ReactNode }>): ReactElement {
  const { t } = useTranslation();
  const renderTurnButton = (side: Side): ReactNode =>
    onTurn && (
      <IconButton
        icon={`chevron-${side}`}
        label={t(`camera.turn.${side}`)}
        onPress={() => onTurn(side)}
      />
    );

  return (
    <View style={[styles.footer, { marginBottom: bottomInset }]}>
      <View style={styles.noticeRow}>
        {renderTurnButton('left')}
        <View style={styles.notice}>{notice}</View>
        {renderTurnButton('right')}
      </View>
      <Card style={styles.panel}>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: SPACING.md,
    pointerEvents: 'box-none',
  },
  noticeRow: {
    height: CONTROL_HEIGHT,
    flexDirection: 'row',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  notice: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.xs,
    paddingRight: SPACING.md,
  },
});
