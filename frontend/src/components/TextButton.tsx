import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '@/constants/theme';
import { AppText } from './AppText';
import { Touchable, type TouchableProps } from './Touchable';

export function TextButton({
  label,
  style,
  ...touchableProps
}: TouchableProps & { label: string }): ReactElement {
  return (
    <Touchable {...touchableProps} style={[styles.button, style]}>
      <AppText variant="smallStrong" color="primary">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
