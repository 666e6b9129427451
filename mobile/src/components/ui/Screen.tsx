import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, type ReactNode, useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, type ScrollViewProps, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastHost } from './ToastHost';

const MIN_FOOTER_BOTTOM_PADDING = 12;

const SCROLL_END_PADDING = 24;

/** The space that `Screen` leaves under its content for the home bar. */
const BottomInsetContext = createContext(0);

interface ScreenProps {
  children: ReactNode;
  /** The content of a bar that stays at the bottom, above the keyboard. */
  footer?: ReactNode;
}

/** The root of every screen. It keeps the content clear of the system bars and the keyboard, and shows toasts. */
export function Screen({ children, footer }: ScreenProps) {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar || footer ? 0 : insets.bottom;
  const footerPadding = Math.max(insets.bottom, MIN_FOOTER_BOTTOM_PADDING);
  // The keyboard covers the home bar, so the space kept for the bar may go under it.
  const homeBarSpace = footer ? footerPadding - MIN_FOOTER_BOTTOM_PADDING : insets.bottom;
  return (
    <View className="flex-1 bg-page" style={{ paddingTop: insets.top }}>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-homeBarSpace} className="flex-1">
        <View className="flex-1" style={{ marginBottom: bottomInset }}>
          <BottomInsetContext value={bottomInset}>{children}</BottomInsetContext>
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

/** Lets a screen's last child, a scrolling list, run under the home bar; the list's end needs `paddingBottom`. */
export function ScrollArea({ children }: { children: (paddingBottom: number) => ReactNode }) {
  const bottomInset = useContext(BottomInsetContext);
  return (
    <View className="flex-1" style={{ marginBottom: -bottomInset }}>
      {children(bottomInset + SCROLL_END_PADDING)}
    </View>
  );
}

/** A screen's scrolling body, with the page gutter and 12 points between children. */
export function ScreenScrollView(props: ScrollViewProps) {
  return (
    <ScrollArea>
      {(paddingBottom) => (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ gap: 12, paddingHorizontal: 20, paddingTop: 4, paddingBottom }}
          {...props}
        />
      )}
    </ScrollArea>
  );
}
