import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DisplayText } from '@/components/DisplayText';
import { SectionLabel } from '@/components/SectionLabel';
import { SPACING } from '@/constants/theme';
import { requestAppDataReset } from '../app-data-reset';
import { AngleControl } from './AngleControl';
import { CapabilityChip } from './CapabilityChip';
import { ChoiceControl } from './ChoiceControl';
import { ClockControl } from './ClockControl';
import { PositionControl } from './PositionControl';

const PANEL_WIDTH = 372;

const MOVEMENT_LABELS = { none: 'Stand', forward: 'Forward', route: 'Along route' };
const FIX_QUALITY_LABELS = { precise: 'Precise', approximate: 'Coarse', none: 'No fix' };
const CONNECTION_LABELS = { wifi: 'Wi-Fi', mobile: 'Mobile', offline: 'Offline' };
const PERMISSION_LABELS = { granted: 'Allowed', denied: 'Denied', undetermined: 'Not asked' };

export function SimulatorPanel(): ReactElement {
  return (
    <Card style={styles.panel}>
      <ScrollView contentContainerStyle={styles.content}>
        <DisplayText role="heading">SIMULATOR</DisplayText>
        <View>
          <SectionLabel title="Location" />
          <PositionControl />
          <ChoiceControl label="Walk" field="movement" optionLabels={MOVEMENT_LABELS} />
          <ChoiceControl label="Accuracy" field="fixQuality" optionLabels={FIX_QUALITY_LABELS} />
        </View>
        <View>
          <SectionLabel title="Orientation" />
          <AngleControl label="Heading" field="headingDeg" minDeg={0} maxDeg={360} />
          <AngleControl label="Tilt" field="pitchDeg" minDeg={-90} maxDeg={90} />
          <AngleControl label="Roll" field="rollDeg" minDeg={-90} maxDeg={90} />
        </View>
        <View>
          <SectionLabel title="Permissions" />
          <ChoiceControl
            label="Location"
            field="locationPermission"
            optionLabels={PERMISSION_LABELS}
          />
          <ChoiceControl label="Camera" field="cameraPermission" optionLabels={PERMISSION_LABELS} />
        </View>
        <View>
          <SectionLabel title="Device" />
          <ChoiceControl label="Connection" field="connection" optionLabels={CONNECTION_LABELS} />
          <ClockControl />
          <View style={styles.chips}>
            <CapabilityChip label="Location" field="hasLocationServices" />
            <CapabilityChip label="Compass" field="hasCompass" />
            <CapabilityChip label="Camera" field="hasCamera" />
            <CapabilityChip label="Screen reader" field="hasScreenReader" />
          </View>
        </View>
        <Button
          variant="destructive"
          icon="trash-can-outline"
          label="Reset app data"
          onPress={requestAppDataReset}
        />
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { width: PANEL_WIDTH, maxHeight: '95%' },
  content: { gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
