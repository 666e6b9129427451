import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { FlatList, Keyboard, ScrollView, View } from 'react-native';
import { SheetModal, type SheetModalProps, useSheetBottomPadding } from './SheetModal';

const GUTTER = 20;

interface SheetProps extends SheetModalProps {
  footer?: ReactNode;
}

/** `children` scroll when they are taller than the screen. A text field must be the last of them. */
export function Sheet({ children, footer, ...modalProps }: SheetProps) {
  const paddingBottom = useSheetBottomPadding();
  const scrollViewRef = useRef<ScrollView>(null);
  useEffect(() => {
    // iOS keeps the scroll offset when the keyboard shortens the sheet, which would hide the focused field.
    const subscription = Keyboard.addListener('keyboardDidShow', () => scrollViewRef.current?.scrollToEnd());
    return () => subscription.remove();
  }, []);

  return (
    <SheetModal {...modalProps}>
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        className="grow-0"
        contentContainerStyle={{ gap: 12, paddingHorizontal: GUTTER, paddingBottom: footer ? 0 : paddingBottom }}
      >
        {children}
      </ScrollView>
      {footer ? (
        <View className="gap-2 px-5 pt-3" style={{ paddingBottom }}>
          {footer}
        </View>
      ) : null}
    </SheetModal>
  );
}

/** Enough 48-point rows to fill the tallest phone, so that the sheet opens at its final height. */
const INITIAL_ROW_COUNT = 18;

interface ListSheetProps<Item> extends Omit<SheetModalProps, 'children'> {
  heading: ReactNode;
  role?: 'radiogroup';
  items: Item[];
  renderItem: (item: Item) => ReactElement;
}

/** A sheet that renders only the rows near the screen. Unlike FlashList, FlatList can take the height of its rows. */
export function ListSheet<Item extends { id: string | null }>(props: ListSheetProps<Item>) {
  const { heading, role, items, renderItem, ...modalProps } = props;
  const paddingBottom = useSheetBottomPadding();
  return (
    <SheetModal {...modalProps}>
      <View className="px-5 pb-3">{heading}</View>
      <FlatList
        role={role}
        data={items}
        keyExtractor={(item) => String(item.id)}
        renderItem={({ item }) => renderItem(item)}
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={5}
        style={{ flexGrow: 0 }}
        contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom }}
      />
    </SheetModal>
  );
}
