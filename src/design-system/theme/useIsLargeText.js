import { useWindowDimensions } from 'react-native';

import { LARGE_TEXT_FONT_SCALE } from '../tokens/typography';

export function useIsLargeText() {
  return useWindowDimensions().fontScale > LARGE_TEXT_FONT_SCALE;
}
