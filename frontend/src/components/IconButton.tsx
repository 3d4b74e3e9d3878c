import type { ReactElement } from 'react';
import { CONTROL_HEIGHT, createCardStyle, ICON_SIZES } from '@/constants/theme';
import { createStylesHook } from '@/hooks/create-styles-hook';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  label: string;
}

export function IconButton({
  icon,
  label,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} {...touchableProps} style={[styles.button, style]}>
      <Icon name={icon} size={ICON_SIZES.large} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    ...createCardStyle(colors),
    width: CONTROL_HEIGHT,
    height: CONTROL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
