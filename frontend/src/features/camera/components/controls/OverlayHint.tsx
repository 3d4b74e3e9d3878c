import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { OverlayView } from '../../types';
import { EmptyRadiusHint, type EmptyRadiusHintProps } from './EmptyRadiusHint';
import { HintCard } from './HintCard';
import { RaisePhoneHint } from './RaisePhoneHint';

export function OverlayHint({
  view,
  ...emptyRadiusProps
}: EmptyRadiusHintProps & { view: OverlayView }): ReactElement | null {
  const { t } = useTranslation();
  switch (view.kind) {
    case 'noneInRadius':
      return <EmptyRadiusHint {...emptyRadiusProps} />;
    case 'phoneFlat':
      return <RaisePhoneHint />;
    case 'noneInView':
      return (
        <HintCard
          icon={`chevron-double-${view.turnSide}`}
          side={view.turnSide}
          title={t(`camera.turn.${view.turnSide}`)}
          message={t('camera.turn.message')}
        />
      );
    default:
      return null;
  }
}
