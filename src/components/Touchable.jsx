import {Pressable} from 'react-native';
import Animated, {useAnimatedStyle, useSharedValue, withSpring} from 'react-native-reanimated';

import {motionDurationMs} from '../theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const SPRING = {duration: motionDurationMs, dampingRatio: 0.8};
const HOVER_DEPTH = 0.4;

/** A Pressable with spring feedback. Reanimated skips the spring if the system asks for reduced motion. */
export function Touchable({role = 'button', disabled = false, style, ...pressableProps}) {
  // 0 at rest, 1 while pressed.
  const depth = useSharedValue(0);
  const animateDepth = target => () => depth.set(withSpring(target, SPRING));
  const feedbackStyle = useAnimatedStyle(() => ({
    opacity: disabled ? 0.45 : 1 - 0.2 * depth.get(),
    transform: [{scale: 1 - 0.05 * Math.max(depth.get() - HOVER_DEPTH, 0)}],
  }));

  return (
    <AnimatedPressable
      role={role}
      disabled={disabled}
      onPressIn={animateDepth(1)}
      onPressOut={animateDepth(0)}
      onHoverIn={animateDepth(HOVER_DEPTH)}
      onHoverOut={animateDepth(0)}
      style={[style, feedbackStyle]}
      {...pressableProps}
    />
  );
}
