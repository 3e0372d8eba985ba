import { useWindowDimensions } from 'react-native';
import { useIsLargeText } from '../../../design-system';

const SHORT_WINDOW_HEIGHT = 700;

/** True when a full-size gradient header would leave too little height for the content. */
export function useIsShortWindow() {
  const isLargeText = useIsLargeText();
  return useWindowDimensions().height < SHORT_WINDOW_HEIGHT || isLargeText;
}
