import { type ReactNode, useEffect } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { ThemeView } from '../../theme/theme';

const SLIDE_DISTANCE = 320;
const SLIDE_TIMING = { duration: 250, easing: Easing.out(Easing.cubic) };
const DISMISS_DISTANCE = 80;
const MIN_BOTTOM_PADDING = 16;
const SCRIM_MIN_HEIGHT = 60;

interface SheetProps {
  isVisible: boolean;
  /** Called for a tap outside, a drag down, Android's back button and the screen reader's escape gesture. */
  onClose: () => void;
  /** Names the sheet for a screen reader. */
  label: string;
  /** Scrolls when it is taller than the screen. */
  children: ReactNode;
  footer?: ReactNode;
}

function SheetPanel({ onClose, children, footer }: Pick<SheetProps, 'onClose' | 'children' | 'footer'>) {
  const insets = useSafeAreaInsets();
  const paddingBottom = Math.max(insets.bottom, MIN_BOTTOM_PADDING);
  const offset = useSharedValue(SLIDE_DISTANCE);
  useEffect(() => offset.set(withTiming(0, SLIDE_TIMING)), [offset]);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const dragGesture = Gesture.Pan()
    .onChange((event) => offset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > DISMISS_DISTANCE) scheduleOnRN(onClose);
      offset.set(withTiming(0, SLIDE_TIMING));
    });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={MIN_BOTTOM_PADDING - paddingBottom}
      className="flex-1 bg-scrim"
      onAccessibilityEscape={onClose}
    >
      <Pressable
        role="button"
        aria-label="Close"
        onPress={onClose}
        style={{ flexGrow: 1, minHeight: insets.top + SCRIM_MIN_HEIGHT, outlineWidth: 0, outlineStyle: 'solid' }}
      />
      <Animated.View style={[{ flexShrink: 1 }, slideStyle]}>
        <View className="shrink rounded-t-[32px] bg-card">
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} className="h-8 items-center pt-2.5">
              <View className="h-[5px] w-9 rounded-full bg-border" />
            </View>
          </GestureDetector>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            className="grow-0"
            contentContainerStyle={{ gap: 12, paddingHorizontal: 20, paddingBottom: footer ? 0 : paddingBottom }}
          >
            {children}
          </ScrollView>
          {footer ? (
            <View className="gap-2 px-5 pt-3" style={{ paddingBottom }}>
              {footer}
            </View>
          ) : null}
        </View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

export function Sheet({ isVisible, label, ...props }: SheetProps) {
  return (
    <Modal
      visible={isVisible}
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={props.onClose}
    >
      <GestureHandlerRootView>
        <ThemeView>
          <SheetPanel {...props} />
        </ThemeView>
      </GestureHandlerRootView>
    </Modal>
  );
}
