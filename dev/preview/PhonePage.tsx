import { useMemo, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { App } from '@/app/App';
import { useSimulatedMovement } from '../simulator/use-simulated-movement';
import { createPreviewAdapters } from '../stand-ins';
import { SingleTabGate } from './SingleTabGate';
import { SystemBars } from './SystemBars';
import { useSyncAttribute } from './use-sync-attribute';

const MIN_EDGE_TO_EDGE_WIDTH = 360;
const EDGE_TO_EDGE_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const HOME_BUTTON_INSETS = { top: 20, right: 0, bottom: 0, left: 0 };

/** The app, filling the window, with the system bars and insets of a phone of that width. */
export function PhonePage(): ReactElement {
  const { width, height } = useWindowDimensions();
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);
  const insets = width < MIN_EDGE_TO_EDGE_WIDTH ? HOME_BUTTON_INSETS : EDGE_TO_EDGE_INSETS;
  useSimulatedMovement();
  useSyncAttribute();

  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={insets}>
        <SingleTabGate>
          <App createAdapters={createPreviewAdapters} />
        </SingleTabGate>
        <SystemBars />
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
