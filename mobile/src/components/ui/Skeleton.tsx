import { clsx } from 'clsx';
import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { Card } from './Card';

const PULSE_DURATION_MS = 1000;
const PULSE_MIN_OPACITY = 0.55;

function SkeletonBar({ className }: { className: string }) {
  return <View className={clsx('rounded-full bg-subtle', className)} />;
}

/** Pulsing cards that stand in for content while it loads; `label` is what a screen reader says. */
export function SkeletonCards({ label, count = 3 }: { label: string; count?: number }) {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(PULSE_MIN_OPACITY, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View accessible tabIndex={0} role="progressbar" aria-label={label} style={pulseStyle}>
      <View className="gap-3">
        {Array.from({ length: count }, (_, index) => (
          <Card key={index} className="gap-3 p-4">
            <SkeletonBar className="h-3 w-1/3" />
            <SkeletonBar className="h-4 w-full" />
            <SkeletonBar className="h-4 w-3/4" />
            <SkeletonBar className="mt-1 h-7 w-2/5" />
          </Card>
        ))}
      </View>
    </Animated.View>
  );
}
