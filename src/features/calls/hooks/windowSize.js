import { useWindowDimensions } from 'react-native';
import { useIsLargeText } from '../../../design-system';

const SHORT_WINDOW_HEIGHT = 700;
const NARROW_WINDOW_WIDTH = 360;

/** True when a full-size gradient header would leave too little height for the content. */
export function useIsShortWindow() {
  const isLargeText = useIsLargeText();
  return useWindowDimensions().height < SHORT_WINDOW_HEIGHT || isLargeText;
}

export function useIsNarrowWindow() {
  return useWindowDimensions().width < NARROW_WINDOW_WIDTH;
}
