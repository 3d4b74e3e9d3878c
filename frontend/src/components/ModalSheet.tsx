import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  applyOpacity,
  OPACITY,
  OVERLAY_COLORS,
  SCREEN_MARGIN,
  SHAPE,
  SPACING,
} from '@/constants/theme';
import { createStylesHook } from '@/hooks/create-styles-hook';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ModalSheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
}

/** A panel over the dimmed screen, shown while mounted. */
export function ModalSheet({ title, onClose, children }: ModalSheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const { t } = useTranslation();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <View style={styles.backdrop}>
        <Pressable aria-hidden onPress={onClose} style={styles.dismissArea} />
        <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          <View style={styles.header}>
            <AppText role="heading" variant="heading" style={styles.title}>
              {title}
            </AppText>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          {children}
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createStylesHook((colors) => ({
  backdrop: { flex: 1, backgroundColor: applyOpacity(OVERLAY_COLORS.scrim, OPACITY.scrim) },
  dismissArea: { flex: 1 },
  sheet: {
    maxHeight: '80%',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderTopWidth: SHAPE.borderWidth,
    borderTopLeftRadius: SPACING.lg,
    borderTopRightRadius: SPACING.lg,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SCREEN_MARGIN,
    paddingBottom: SPACING.sm,
  },
  title: { flex: 1 },
}));
