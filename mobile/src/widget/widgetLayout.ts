import { MAX_WIDGET_ITEM_COUNT } from '@elsesaid/domain';

// Lengths are density-independent pixels.
const MIN_LARGE_HEIGHT = 280;
const HEADER_HEIGHT = 19;
const ROW_SPACING = 3;
const LINE_HEIGHT_RATIO = 1.31;
const MAX_LINE_COUNT = 3;
// Above this scale, a row of the default width holds only one word of its headline.
const MAX_FONT_SCALE = 1.3;

const SMALL_LAYOUT = { rowCount: 3, fontSize: 13, paddingTop: 12, paddingBottom: 6 };
const LARGE_LAYOUT = { rowCount: MAX_WIDGET_ITEM_COUNT, fontSize: 14, paddingTop: 16, paddingBottom: 8 };

/** The widget is drawn as a bitmap that cannot scroll, so each headline gets only the lines that fit its row. */
export function computeWidgetLayout(height: number, systemFontScale: number) {
  const fontScale = Math.min(systemFontScale, MAX_FONT_SCALE);
  const layout = height >= MIN_LARGE_HEIGHT * fontScale ? LARGE_LAYOUT : SMALL_LAYOUT;
  const rowHeight = (height - layout.paddingTop - layout.paddingBottom - HEADER_HEIGHT * fontScale) / layout.rowCount;
  const fittingLineCount = Math.floor((rowHeight - ROW_SPACING) / (layout.fontSize * fontScale * LINE_HEIGHT_RATIO));
  return { ...layout, fontScale, lineCount: Math.min(Math.max(fittingLineCount, 1), MAX_LINE_COUNT) };
}
export type WidgetLayout = ReturnType<typeof computeWidgetLayout>;
