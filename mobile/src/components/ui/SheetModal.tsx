import { type ReactNode, useEffect } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, View } from 'react-native';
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

export interface SheetModalProps {
  isVisible: boolean;
  /** Called for a tap outside, a drag down, Android's back button and the screen reader's escape gesture. */
  onClose: () => void;
  /** Names the sheet for a screen reader. */
  label: string;
  children: ReactNode;
}

/** The space that a sheet's content leaves under itself for the home bar. */
export function useSheetBottomPadding(): number {
  return Math.max(useSafeAreaInsets().bottom, MIN_BOTTOM_PADDING);
}

function SheetPanel({ isVisible, onClose, children }: Omit<SheetModalProps, 'label'>) {
  const insets = useSafeAreaInsets();
  const bottomPadding = useSheetBottomPadding();
  const offset = useSharedValue(SLIDE_DISTANCE);
  useEffect(() => {
    offset.set(withTiming(isVisible ? 0 : offset.get() + SLIDE_DISTANCE, SLIDE_TIMING));
  }, [isVisible, offset]);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const dragGesture = Gesture.Pan()
    .onChange((event) => offset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > DISMISS_DISTANCE) scheduleOnRN(onClose);
      else offset.set(withTiming(0, SLIDE_TIMING));
    });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={MIN_BOTTOM_PADDING - bottomPadding}
      className="flex-1 bg-scrim"
      onAccessibilityEscape={onClose}
    >
      <Pressable
        role="button"
        aria-label="Close"
        onPress={onClose}
        style={{ flexGrow: 1, minHeight: insets.top + SCRIM_MIN_HEIGHT }}
      />
      <Animated.View style={[{ flexShrink: 1 }, slideStyle]}>
        <View className="shrink rounded-t-[32px] bg-card">
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} className="h-8 items-center pt-2.5">
              <View className="h-[5px] w-9 rounded-full bg-border" />
            </View>
          </GestureDetector>
          {children}
        </View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

/** The window, scrim and drag handle of `Sheet` and `ListSheet`. */
export function SheetModal({ label, ...props }: SheetModalProps) {
  return (
    <Modal
      visible={props.isVisible}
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
