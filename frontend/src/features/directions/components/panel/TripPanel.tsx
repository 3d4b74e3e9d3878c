import type { ReactElement } from 'react';
import { ScrollView, type ViewProps } from 'react-native';
import type { DerivedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_MARGIN, SHAPE, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/create-styles-hook';
import { useIsSmallScreen } from '../../hooks/use-is-small-screen';
import type { Trip } from '../../types';
import { TripActions, type ViewAction } from './TripActions';
import { TripSummary } from './TripSummary';

interface TripPanelProps extends Pick<ViewProps, 'onLayout'> {
  trip: Trip;
  headingDeg: DerivedValue<number | null>;
  viewAction: ViewAction;
}

export function TripPanel({
  trip,
  headingDeg,
  viewAction,
  onLayout,
}: TripPanelProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isSmallScreen = useIsSmallScreen();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      onLayout={onLayout}
      style={styles.panel}
      contentContainerStyle={[
        styles.content,
        isSmallScreen && styles.smallContent,
        { paddingBottom: insets.bottom + SPACING.md },
      ]}
    >
      <TripSummary trip={trip} headingDeg={headingDeg} />
      <TripActions trip={trip} viewAction={viewAction} />
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  panel: {
    flexGrow: 0,
    maxHeight: '55%',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderTopWidth: SHAPE.borderWidth,
    borderTopLeftRadius: SPACING.lg,
    borderTopRightRadius: SPACING.lg,
  },
  content: { gap: SPACING.md, padding: SCREEN_MARGIN },
  smallContent: { gap: SPACING.sm, paddingTop: SPACING.sm },
}));
