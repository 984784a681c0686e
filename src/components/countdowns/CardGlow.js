import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const SWELL = { duration: 700 };

/** Light that swells and fades over a card `pulses` times. With reduced motion it stays dark. */
export default function CardGlow({ color, pulses }) {
  const strength = useSharedValue(0);
  const glow = useAnimatedStyle(() => ({ opacity: strength.get() }));

  useEffect(() => {
    strength.set(
      withRepeat(withTiming(1, SWELL), pulses * 2, true, undefined, ReduceMotion.System),
    );
  }, [pulses, strength]);

  return (
    <Animated.View
      testID="card-glow"
      style={[StyleSheet.absoluteFill, { backgroundColor: color }, glow]}
    />
  );
}
