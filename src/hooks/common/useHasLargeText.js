import { useWindowDimensions } from 'react-native';

const MIN_SCALED_WIDTH = 250;

/** True if `fontScale` leaves so few characters per line that text needs the width of the decoration. */
export function useHasLargeText() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
