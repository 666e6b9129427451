import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, type ScrollViewProps, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastHost } from './ToastHost';

const MIN_FOOTER_BOTTOM_PADDING = 12;

interface ScreenProps {
  children: ReactNode;
  /** The content of a bar that stays at the bottom, above the keyboard. */
  footer?: ReactNode;
}

/** The root of every screen. It keeps the content clear of the system bars and the keyboard, and shows toasts. */
export function Screen({ children, footer }: ScreenProps) {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const footerPadding = Math.max(insets.bottom, MIN_FOOTER_BOTTOM_PADDING);
  // The keyboard covers the home bar, so the space kept for the bar may go under it.
  const homeBarSpace = footer ? footerPadding - MIN_FOOTER_BOTTOM_PADDING : insets.bottom;
  return (
    <View className="flex-1 bg-page" style={{ paddingTop: insets.top }}>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-homeBarSpace} className="flex-1">
        <View className="flex-1" style={{ marginBottom: hasTabBar || footer ? 0 : insets.bottom }}>
          {children}
          <ToastHost />
        </View>
        {footer ? (
          <View className="gap-2 border-t border-border bg-card px-5 pt-3" style={{ paddingBottom: footerPadding }}>
            {footer}
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

/** A screen's scrolling body, with the page gutter and 12 points between children. */
export function ScreenScrollView(props: ScrollViewProps) {
  return <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 px-5 pb-6 pt-1" {...props} />;
}
