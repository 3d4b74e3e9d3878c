import type { ReactElement } from 'react';
import { createPortal } from 'react-dom';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import type { SimulatorState } from '../simulator/state';
import { useSimulator } from '../simulator/store';
import { useSimulatedTime } from '../simulator/use-simulated-time';

/** Each icon is 16 wide and centred on y = 0. */
const CONNECTION_ICON_PATHS: Record<SimulatorState['connection'], string> = {
  wifi: 'M8 6 0-3.5a12.5 12.5 0 0 1 16 0z',
  mobile: 'M1 1h3.5v5H1zm5.5-3H10v8H6.5zM12-6h3.5V6H12z',
  offline: 'M17 0l-2-1.3h-4.5L6.5-7h-2l2 5.7H3L1.5-3H0l1 3-1 3h1.5L3 1.3h3.5L4.5 7h2l4-5.7H15z',
};
const BATTERY_ICON_PATH = 'M25-5h15q2 0 2 2v1h2v4h-2v1q0 2-2 2H25q-2 0-2-2v-6q0-2 2-2z';

export function SystemBars(): ReactElement {
  const { width } = useSafeAreaFrame();
  const { top, bottom } = useSafeAreaInsets();
  const connection = useSimulator((state) => state.connection);
  const time = useSimulatedTime().toFormat('HH:mm');

  const statusBarSvg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 ${-top / 2} ${width} ${top}">
    <text x="30" y="5.5" font-family="system-ui, sans-serif" font-size="15" font-weight="600">${time}</text>
    <path transform="translate(${width - 72})" d="${CONNECTION_ICON_PATHS[connection]}${BATTERY_ICON_PATH}"/>
  </svg>`;
  const maskImage = `url("data:image/svg+xml,${encodeURIComponent(statusBarSvg)}")`;

  // The portal puts the bars above the app's modals.
  return createPortal(
    <>
      <div className="status-bar" style={{ height: top, maskImage }} />
      {bottom > 0 && <div className="home-indicator" />}
    </>,
    document.body,
  );
}
