import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { DottedRule } from '@/components/DottedRule';
import { ModalSheet } from '@/components/ModalSheet';
import { Row } from '@/components/Row';
import { SPACING } from '@/constants/theme';
import { MANEUVER_ICONS } from '../../constants';
import { describeTurn, describeTurnDistance } from '../../services/describe-progress';
import type { UpcomingTurn } from '../../types';

interface TurnListSheetProps {
  turns: UpcomingTurn[];
  placeTitle: string;
  onClose: () => void;
}

export function TurnListSheet({ turns, placeTitle, onClose }: TurnListSheetProps): ReactElement {
  const { t, i18n } = useTranslation();
  return (
    <ModalSheet title={t('directions.allTurns')} onClose={onClose}>
      <FlatList
        data={turns}
        ItemSeparatorComponent={DottedRule}
        contentContainerStyle={styles.content}
        renderItem={({ item: turn }) => (
          <Row
            icon={MANEUVER_ICONS[turn.maneuver]}
            label={describeTurn(turn, placeTitle, t)}
            description={describeTurnDistance(turn.distanceM, i18n.language, t)}
          />
        )}
      />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: SPACING.xs } });
