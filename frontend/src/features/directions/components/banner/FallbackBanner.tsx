import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import type { IconName } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { SPACING } from '@/constants/theme';
import { updateSettings } from '@/features/settings';
import { describeBearing } from '../../services/describe-progress';
import type { FallbackReason } from '../../types';
import { InstructionCard } from './InstructionCard';

const ICONS: Record<FallbackReason, IconName> = {
  offline: 'map-marker-distance',
  server_unavailable: 'cloud-alert-outline',
  unreadable_graph: 'alert-circle-outline',
  outside_town: 'sign-direction',
  no_route: 'sign-direction-remove',
  no_step_free_route: 'stairs',
};

interface FallbackBannerProps {
  reason: FallbackReason;
  bearingDeg: number;
  onRetry: () => void;
}

/** Says why the route is a straight line, with the action that can change that. */
export function FallbackBanner({ reason, bearingDeg, onRetry }: FallbackBannerProps): ReactElement {
  const { t } = useTranslation();
  const retryButton = <IconButton icon="refresh" label={t('common.retry')} onPress={onRetry} />;
  return (
    <InstructionCard
      icon={ICONS[reason]}
      tone="warning"
      title={t(`directions.fallbacks.${reason}`)}
      message={`${describeBearing(bearingDeg, t)} ${t('directions.straightLineWarning')}`}
      trailingButton={reason === 'server_unavailable' ? retryButton : undefined}
    >
      {reason === 'no_step_free_route' && (
        <Button
          label={t('directions.allowSteps')}
          variant="secondary"
          isCompact
          onPress={() => updateSettings({ isStepFree: false })}
          style={styles.action}
        />
      )}
    </InstructionCard>
  );
}

const styles = StyleSheet.create({ action: { margin: SPACING.sm, marginTop: 0 } });
