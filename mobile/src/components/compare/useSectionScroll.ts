import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { CompareSection } from '../../navigation/routes';
import type { CompareItem } from './compareItems';

/** How long the scroll events of a jump keep arriving after `scrollToIndex` resolves. */
const JUMP_SETTLE_MS = 500;
/** The current section is the one at this fraction of the list's height. */
const READING_LINE_RATIO = 0.25;
const END_TOLERANCE = 4;

/** Ties Compare's segments to its list: a segment scrolls to its section, and scrolling selects the segment. */
export function useSectionScroll(
  listRef: RefObject<FlashListRef<CompareItem> | null>,
  items: CompareItem[],
  initialSection: CompareSection,
) {
  const [section, setSection] = useState(initialSection);
  const [lastItemMinHeight, setLastItemMinHeight] = useState(0);
  const isMotionReduced = useReducedMotion();
  const ignoreScrollUntil = useRef(0);
  const getItemOffset = (index: number) => listRef.current?.getLayout(index)?.y ?? 0;

  async function scrollToSection(target: CompareSection, isAnimated = !isMotionReduced) {
    const index = items.findIndex((item) => item.section === target);
    if (index < 0) return;
    setSection(target);
    // A short last section cannot reach the top, and its segment must stay selected all the same.
    ignoreScrollUntil.current = Infinity;
    await listRef.current?.scrollToIndex({ index, animated: isAnimated });
    ignoreScrollUntil.current = Date.now() + JUMP_SETTLE_MS;
  }

  function followScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    if (Date.now() < ignoreScrollUntil.current) return;
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const isAtEnd = contentOffset.y + layoutMeasurement.height >= contentSize.height - END_TOLERANCE;
    const readingLine = isAtEnd ? Infinity : contentOffset.y + layoutMeasurement.height * READING_LINE_RATIO;
    const currentItem = items.findLast((_item, index) => getItemOffset(index) <= readingLine);
    setSection(currentItem?.section ?? 'outlets');
  }

  /** Finds the height that the last item needs for the Missing context heading to reach the top. */
  function measureLastItem() {
    const list = listRef.current;
    const headingIndex = items.findIndex((item) => item.section === 'missingContext');
    if (!list || headingIndex < 0) return;
    const distanceToLastItem = getItemOffset(items.length - 1) - getItemOffset(headingIndex);
    setLastItemMinHeight(Math.max(0, Math.round(list.getWindowSize().height - distanceToLastItem)));
  }

  return { section, scrollToSection, followScroll, lastItemMinHeight, measureLastItem };
}
