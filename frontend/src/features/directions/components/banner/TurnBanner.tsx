import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Touchable } from '@/components/Touchable';
import { MANEUVER_ICONS } from '../../constants';
import {
  describeTurn,
  describeTurnDistance,
  isTurnImminent,
} from '../../services/describe-progress';
import type { UpcomingTurn } from '../../types';
import { InstructionCard } from './InstructionCard';
import { TurnListSheet } from './TurnListSheet';

/** The first of `turns`. A press lists all of them. */
export function TurnBanner({
  turns,
  placeTitle,
}: {
  turns: UpcomingTurn[];
  placeTitle: string;
}): ReactElement {
  const { t, i18n } = useTranslation();
  const [isListOpen, setIsListOpen] = useState(false);
  const [nextTurn] = turns;
  // A new key makes the card announce a turn twice: when it becomes the next one, and on reaching it.
  const announcementKey = `${turns.length} ${isTurnImminent(nextTurn.distanceM)}`;
  return (
    <>
      <Touchable
        accessibilityHint={t('directions.showAllTurns')}
        onPress={() => setIsListOpen(true)}
      >
        <InstructionCard
          key={announcementKey}
          icon={MANEUVER_ICONS[nextTurn.maneuver]}
          overline={describeTurnDistance(nextTurn.distanceM, i18n.language, t)}
          title={describeTurn(nextTurn, placeTitle, t)}
          trailingIcon="format-list-bulleted"
        />
      </Touchable>
      {isListOpen && (
        <TurnListSheet turns={turns} placeTitle={placeTitle} onClose={() => setIsListOpen(false)} />
      )}
    </>
  );
}
