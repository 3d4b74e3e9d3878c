import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { createCardStyle, createTextShadow, ICON_SIZES, SHAPE, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/create-styles-hook';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const ICON_FRAME_SIZE = 104;

interface StateMessageProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message?: string;
}

/** An empty, error or permission state that fills its parent. `children` are its actions. */
export function StateMessage({ icon, title, message, children }: StateMessageProps): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    >
      <View style={styles.iconFrame}>
        <Icon name={icon} size={ICON_SIZES.hero} style={styles.icon} />
      </View>
      <AppText role="heading" variant="heading" style={styles.text}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="textSecondary" style={styles.text}>
          {message}
        </AppText>
      )}
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md, padding: SPACING.xl },
  iconFrame: {
    ...createCardStyle(colors),
    width: ICON_FRAME_SIZE,
    height: ICON_FRAME_SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.md,
  },
  icon: {
    ...createTextShadow(colors.emphasisShadow, SHAPE.shadowOffset),
    padding: SHAPE.shadowOffset,
  },
  text: { textAlign: 'center' },
  actions: { gap: SPACING.md, marginTop: SPACING.md },
}));
