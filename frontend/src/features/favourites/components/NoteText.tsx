import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { ICON_SIZES, SHAPE, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/create-styles-hook';

const MAX_LINE_COUNT = 3;

export function NoteText({ text }: { text: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.note}>
      <Icon name="note-text-outline" size={ICON_SIZES.small} color="textSecondary" />
      <AppText variant="small" numberOfLines={MAX_LINE_COUNT} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  note: {
    flexDirection: 'row',
    gap: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: SHAPE.smallRadius,
    backgroundColor: colors.background,
  },
  text: { flex: 1 },
}));
