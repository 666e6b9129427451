// The library calls these components as plain functions, so they take the theme as a prop and must use no hook.
'use no memo';

import type { WidgetCache, WidgetItem } from '@elsesaid/domain';
import { PixelRatio } from 'react-native';
import {
  FlexWidget,
  type HexColor,
  TextWidget,
  type TextWidgetProps,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget';
import { formatCount } from '../format/formatCount';
import { formatDayAndTime } from '../format/formatTime';
import palettes from '../theme/colors.json';
import { FONT_FAMILIES } from '../theme/typography';
import { computeWidgetLayout, type WidgetLayout } from './widgetLayout';

/** `loading` and `unreachable` apply only before the first successful fetch. */
type WidgetContent = WidgetCache | 'loading' | 'unreachable';
type ColorName = keyof typeof palettes.light;

interface Theme extends WidgetLayout {
  colors: Record<ColorName, HexColor>;
}

const MESSAGES = {
  loading: { title: 'Loading headlines…', detail: 'Today’s top stories will appear here.' },
  unreachable: { title: 'No headlines yet', detail: 'Go online and tap to open Elsesaid.' },
  empty: { title: 'No stories yet', detail: 'They appear here once two outlets cover them.' },
};

const FONTS = {
  bold: { fontFamily: FONT_FAMILIES.bold, fontWeight: '700' },
  medium: { fontFamily: FONT_FAMILIES.medium, fontWeight: '500' },
} as const;

// Android adds a child’s share of the free space to its own size, so equal shares need a size of 0.
const FILL_HEIGHT = { width: 'match_parent', height: 0, flex: 1 } as const;
const FILL_WIDTH = { width: 0, flex: 1 };

interface LabelProps extends TextWidgetProps {
  size: number;
  color: ColorName;
  weight?: keyof typeof FONTS;
  theme: Theme;
}

function Label({ size, color, weight = 'bold', theme, style, ...props }: LabelProps) {
  const textStyle = { ...FONTS[weight], fontSize: size * theme.fontScale, color: theme.colors[color], ...style };
  return <TextWidget {...props} allowFontScaling={false} style={textStyle} />;
}

function WidgetHeader({ updateLabel, theme }: { updateLabel: string | null; theme: Theme }) {
  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={updateLabel ? `Elsesaid, ${updateLabel}` : 'Elsesaid'}
      style={{ width: 'match_parent', flexDirection: 'row', alignItems: 'center' }}
    >
      <Label text="Else" size={14} color="heading" theme={theme} />
      <Label text="said" size={14} color="link" theme={theme} />
      <FlexWidget style={{ ...FILL_WIDTH, alignItems: 'flex-end' }}>
        {updateLabel && <Label text={updateLabel} size={11} color="secondary" weight="medium" theme={theme} />}
      </FlexWidget>
    </FlexWidget>
  );
}

function HeadlineRow({ item, theme }: { item: WidgetItem; theme: Theme }) {
  const { fontSize, lineCount, colors } = theme;
  const sourceLabel = formatCount(item.sourceCount, 'source');
  const badgePadding = { paddingHorizontal: 9, paddingVertical: lineCount > 1 ? 4 : 2 };
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: `elsesaid://story/${item.storyId}` }}
      accessibilityLabel={`${item.headline}, ${sourceLabel}`}
      style={{ ...FILL_HEIGHT, flexDirection: 'row', alignItems: 'center' }}
    >
      <FlexWidget style={{ ...FILL_WIDTH, marginRight: 8 }}>
        <Label text={item.headline} size={fontSize} color="heading" maxLines={lineCount} truncate="END" theme={theme} />
      </FlexWidget>
      <Label
        text={sourceLabel}
        size={11}
        color="accent"
        theme={theme}
        style={{ ...badgePadding, backgroundColor: colors['accent-tint'], borderRadius: 14 }}
      />
    </FlexWidget>
  );
}

function Message({ title, detail, theme }: { title: string; detail: string; theme: Theme }) {
  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={`${title}. ${detail}`}
      style={{ ...FILL_HEIGHT, alignItems: 'center', justifyContent: 'center', paddingBottom: 8 }}
    >
      <Label text={title} size={15} color="heading" theme={theme} style={{ textAlign: 'center', marginBottom: 4 }} />
      <Label text={detail} size={12} color="secondary" weight="medium" theme={theme} style={{ textAlign: 'center' }} />
    </FlexWidget>
  );
}

function WidgetBody({ content, theme }: { content: WidgetContent; theme: Theme }) {
  if (typeof content === 'string') return <Message {...MESSAGES[content]} theme={theme} />;
  if (content.items.length === 0) return <Message {...MESSAGES.empty} theme={theme} />;
  const emptyRowCount = theme.rowCount - content.items.length;
  return (
    <FlexWidget style={{ ...FILL_HEIGHT, flexGap: 1, flexGapColor: theme.colors.border }}>
      {content.items.slice(0, theme.rowCount).map((item) => (
        <HeadlineRow key={item.storyId} item={item} theme={theme} />
      ))}
      {emptyRowCount > 0 && <FlexWidget style={{ ...FILL_HEIGHT, flex: emptyRowCount }} />}
    </FlexWidget>
  );
}

function HeadlinesWidget({ content, theme }: { content: WidgetContent; theme: Theme }) {
  const { colors, paddingTop, paddingBottom } = theme;
  const updateLabel = typeof content === 'string' ? null : formatUpdateLabel(content);
  return (
    <FlexWidget
      style={{
        width: 'match_parent',
        height: 'match_parent',
        backgroundColor: colors.card,
        borderRadius: 24,
        paddingHorizontal: 16,
        paddingTop,
        paddingBottom,
      }}
    >
      <WidgetHeader updateLabel={updateLabel} theme={theme} />
      <WidgetBody content={content} theme={theme} />
    </FlexWidget>
  );
}

function formatUpdateLabel({ updatedAt }: WidgetCache): string {
  return `Updated ${formatDayAndTime(updatedAt, Date.now())}`;
}

/** The Android widget, in both colour schemes. */
export function renderHeadlinesWidget(content: WidgetContent, { height }: WidgetInfo): WidgetRepresentation {
  const layout = computeWidgetLayout(height, PixelRatio.getFontScale());
  return {
    light: <HeadlinesWidget content={content} theme={{ ...layout, colors: palettes.light as Theme['colors'] }} />,
    dark: <HeadlinesWidget content={content} theme={{ ...layout, colors: palettes.dark as Theme['colors'] }} />,
  };
}
