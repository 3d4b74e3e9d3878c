import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_SIZE = { width: 360, height: 660 };

/** On a small screen, the banner and the panel omit details to leave the route visible. */
export function useIsSmallScreen(): boolean {
  const { width, height } = useWindowDimensions();
  return width < MIN_REGULAR_SIZE.width || height < MIN_REGULAR_SIZE.height;
}
