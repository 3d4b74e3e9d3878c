import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CONTROL_HEIGHT, SPACING } from '@/constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface RowProps extends Pick<
  TouchableProps,
  'onPress' | 'disabled' | 'role' | 'aria-checked' | 'accessibilityHint'
> {
  icon: IconName;
  label: string;
  description?: string;
  /** A string, or an element such as a badge. */
  value?: ReactNode;
  /** Shown when the row has `onPress`. */
  actionIcon?: IconName;
}

export function Row({
  icon,
  label,
  description,
  value,
  actionIcon = 'chevron-right',
  ...touchableProps
}: RowProps): ReactElement {
  const content = (
    <>
      <Icon name={icon} />
      <View style={styles.body}>
        <View style={styles.texts}>
          <AppText>{label}</AppText>
          {description ? (
            <AppText variant="caption" color="textSecondary">
              {description}
            </AppText>
          ) : null}
        </View>
        {typeof value === 'string' ? (
          <AppText variant="small" color="textSecondary">
            {value}
          </AppText>
        ) : (
          value
        )}
      </View>
    </>
  );
  if (!touchableProps.onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable {...touchableProps} style={styles.row}>
      {content}
      <Icon
        name={actionIcon}
        color={touchableProps['aria-checked'] ? 'primary' : 'textSecondary'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  texts: { flexShrink: 1 },
});
