import { useWindowDimensions } from 'react-native';

const MIN_TEXT_ROW_WIDTH = 280;

/** True when the system's text size leaves a row too narrow for a long word beside an icon or a chip. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_TEXT_ROW_WIDTH;
}
