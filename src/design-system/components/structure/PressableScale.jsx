import { Pressable } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { PRESS_SCALE, PRESS_SPRING } from '../../tokens/motion';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** A button that shrinks on a spring while pressed. */
export function PressableScale({ style, ...pressableProps }) {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <AnimatedPressable
      role="button"
      onPressIn={() => scale.set(withSpring(PRESS_SCALE, PRESS_SPRING))}
      onPressOut={() => scale.set(withSpring(1, PRESS_SPRING))}
      style={[style, scaleStyle]}
      {...pressableProps}
    />
  );
}
