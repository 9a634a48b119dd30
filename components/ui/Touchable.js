import { useRef, useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { motion } from '../../theme/metrics';
import { registerTap } from './doubleTap';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESS_TRANSITION = { transitionProperty: 'transform', transitionDuration: motion.pressMs };

/**
 * The base of every control. A double tap acts once unless `isRepeatable` is set, and presses are
 * ignored while a promise returned by `onPress` is pending.
 */
export function Touchable({ onPress, isRepeatable = false, style, ...pressableProps }) {
  const [isPressed, setIsPressed] = useState(false);
  const isPendingRef = useRef(false);
  const isMotionReduced = useReducedMotion();

  async function handlePress(event) {
    if (isPendingRef.current) return;
    if (!isRepeatable && !registerTap(event.nativeEvent)) return;
    isPendingRef.current = true;
    try {
      await onPress();
    } finally {
      isPendingRef.current = false;
    }
  }

  const scale = isPressed && !isMotionReduced ? motion.pressScale : 1;
  return (
    <AnimatedPressable
      role="button"
      onPress={handlePress}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[style, PRESS_TRANSITION, { transform: [{ scale }] }, isPressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.85 },
});
