import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import type { TabParams } from '@/constants/navigation';
import { createTextShadow, ICON_SIZES, SHAPE, SPACING, THEMES } from '@/constants/theme';
import { ThemeContext, useTheme } from '@/contexts/theme-context';
import { useLiveOverlayStatus } from '@/features/camera';
import { createStylesHook } from '@/hooks/create-styles-hook';

const TAB_HEIGHT = 56;
/** Five labels share the width of a small phone. iOS enlarges one on a long press. */
const MAX_LABEL_FONT_SCALE = 1.15;

const TAB_ICONS: Record<keyof TabParams, { idle: IconName; selected: IconName }> = {
  Camera: { idle: 'camera-outline', selected: 'camera' },
  Map: { idle: 'map-outline', selected: 'map' },
  List: { idle: 'view-list-outline', selected: 'view-list' },
  Favourites: { idle: 'star-outline', selected: 'star' },
  More: { idle: 'dots-horizontal-circle-outline', selected: 'dots-horizontal-circle' },
};

function TabList({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParams;
        const label = t(`common.tabs.${name}`);
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textSecondary';
        const selectTab = (): void => {
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          if (!isSelected) navigation.navigate(name);
        };
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={selectTab}
            style={styles.tab}
          >
            <Icon
              name={TAB_ICONS[name][isSelected ? 'selected' : 'idle']}
              size={ICON_SIZES.large}
              color={color}
              style={[styles.icon, isSelected && styles.selectedIcon]}
            />
            <AppText
              variant={isSelected ? 'microStrong' : 'micro'}
              color={color}
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

/** Takes the dark tokens under the camera's picture, in either theme. */
export function TabBar(props: BottomTabBarProps): ReactElement {
  const { routes, index } = props.state;
  const theme = useTheme();
  const isOverlayMounted = useLiveOverlayStatus((status) => status.isMounted);
  const isUnderOverlay = isOverlayMounted && routes[index].name === 'Camera';
  return (
    <ThemeContext value={isUnderOverlay ? THEMES.dark : theme}>
      <TabList {...props} />
    </ThemeContext>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderTopWidth: SHAPE.borderWidth,
  },
  tab: { flex: 1, minHeight: TAB_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  icon: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.xs / 2 },
  selectedIcon: createTextShadow(colors.emphasisShadow),
}));
