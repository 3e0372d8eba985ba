import { useWindowDimensions } from 'react-native';
import { useIsLargeText } from '../design-system';

const MIN_REGULAR_WIDTH = 360;

/** True when a narrow window or large text leaves room for fewer columns. */
export function useIsCompactLayout() {
  const isLargeText = useIsLargeText();
  return useWindowDimensions().width < MIN_REGULAR_WIDTH || isLargeText;
}
