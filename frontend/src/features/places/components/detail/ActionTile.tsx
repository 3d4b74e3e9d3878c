import type { ReactElement } from 'react';
import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { Touchable, type TouchableProps } from '@/components/Touchable';
import { createCardStyle, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/create-styles-hook';

/** Four tiles share a line; a tile whose label needs more width wraps the line. */
const MIN_TILE_WIDTH = '22%';

export function ActionTile({
  icon,
  label,
  ...touchableProps
}: TouchableProps & { icon: IconName; label: string }): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} {...touchableProps} style={styles.tile}>
      <Icon name={icon} />
      <AppText variant="microStrong">{label}</AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    ...createCardStyle(colors),
    flexGrow: 1,
    minWidth: MIN_TILE_WIDTH,
    alignItems: 'center',
    gap: SPACING.xs / 2,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
}));
