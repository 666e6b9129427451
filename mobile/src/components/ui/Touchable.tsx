import * as Haptics from 'expo-haptics';
import type { Ref } from 'react';
import { Pressable, type PressableProps, type StyleProp, type View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion, useSharedValue, withSpring } from 'react-native-reanimated';

const PRESS_SPRING = { stiffness: 400, damping: 25, mass: 0.5 };
const PRESSED_SCALE_LOSS = 0.03;
const PRESSED_OPACITY_LOSS = 0.15;

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>;
}

// NativeWind resolves `className` in here, after Reanimated has taken the animated style out of `style`.
function StyledPressable(props: PressableProps & { ref?: Ref<View> }) {
  return <Pressable {...props} />;
}
const AnimatedPressable = Animated.createAnimatedComponent(StyledPressable);

/** The base of every control: a button by default, with press feedback and a light haptic. */
export function Touchable({ onPress, style, ...props }: TouchableProps) {
  const pressProgress = useSharedValue(0);
  const scaleLoss = useReducedMotion() ? 0 : PRESSED_SCALE_LOSS;
  const pressStyle = useAnimatedStyle(() => ({
    opacity: 1 - PRESSED_OPACITY_LOSS * pressProgress.get(),
    transform: [{ scale: 1 - scaleLoss * pressProgress.get() }],
  }));
  return (
    <AnimatedPressable
      role="button"
      {...props}
      style={[style, pressStyle]}
      onPressIn={() => pressProgress.set(withSpring(1, PRESS_SPRING))}
      onPressOut={() => pressProgress.set(withSpring(0, PRESS_SPRING))}
      onPress={(event) => {
        // A device without a vibrator rejects, which must not affect the press.
        Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(() => undefined);
        onPress?.(event);
      }}
    />
  );
}
