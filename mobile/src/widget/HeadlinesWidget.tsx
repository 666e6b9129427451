// The library calls these components as plain functions, so the React Compiler must not add hooks to them.
'use no memo';

import type { WidgetCache, WidgetItem } from '@elsesaid/domain';
import { PixelRatio } from 'react-native';
import {
  FlexWidget,
  type HexColor,
  TextWidget,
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
type Colors = Record<keyof typeof palettes.light, HexColor>;

const MESSAGES = {
  loading: { title: 'Loading headlines…', detail: 'Today’s top stories will appear here.' },
  unreachable: { title: 'No headlines yet', detail: 'Go online and tap to open Elsesaid.' },
  empty: { title: 'No stories yet', detail: 'They appear here once two outlets cover them.' },
};

const BOLD = { fontFamily: FONT_FAMILIES.bold, fontWeight: '700' } as const;
const MEDIUM = { fontFamily: FONT_FAMILIES.medium, fontWeight: '500' } as const;

function WidgetHeader({ updateLabel, colors }: { updateLabel: string | null; colors: Colors }) {
  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={updateLabel ? `Elsesaid, ${updateLabel}` : 'Elsesaid'}
      style={{ width: 'match_parent', flexDirection: 'row', alignItems: 'center' }}
    >
      <TextWidget text="Else" style={{ ...BOLD, fontSize: 14, color: colors.heading }} />
      <TextWidget text="said" style={{ ...BOLD, fontSize: 14, color: colors.link }} />
      <FlexWidget style={{ width: 0, flex: 1, alignItems: 'flex-end' }}>
        {updateLabel && (
          <TextWidget text={updateLabel} maxLines={1} style={{ ...MEDIUM, fontSize: 11, color: colors.secondary }} />
        )}
      </FlexWidget>
    </FlexWidget>
  );
}

function HeadlineRow({ item, layout, colors }: { item: WidgetItem; layout: WidgetLayout; colors: Colors }) {
  const sourceLabel = formatCount(item.sourceCount, 'source');
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: `elsesaid://story/${item.storyId}` }}
      accessibilityLabel={`${item.headline}, ${sourceLabel}`}
      style={{ width: 'match_parent', height: 0, flex: 1, flexDirection: 'row', alignItems: 'center' }}
    >
      <FlexWidget style={{ width: 0, flex: 1, marginRight: 8 }}>
        <TextWidget
          text={item.headline}
          maxLines={layout.lineCount}
          truncate="END"
          style={{ ...BOLD, fontSize: layout.fontSize, color: colors.heading }}
        />
      </FlexWidget>
      <TextWidget
        text={sourceLabel}
        style={{
          ...BOLD,
          fontSize: 11,
          color: colors.accent,
          backgroundColor: colors['accent-tint'],
          borderRadius: 12,
          paddingHorizontal: 9,
          paddingVertical: layout.lineCount > 1 ? 4 : 2,
        }}
      />
    </FlexWidget>
  );
}

function Message({ title, detail, colors }: { title: string; detail: string; colors: Colors }) {
  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={`${title}. ${detail}`}
      style={{ width: 'match_parent', height: 0, flex: 1, alignItems: 'center', justifyContent: 'center' }}
    >
      <TextWidget text={title} style={{ ...BOLD, fontSize: 15, color: colors.heading, textAlign: 'center' }} />
      <TextWidget
        text={detail}
        style={{ ...MEDIUM, fontSize: 12, color: colors.secondary, textAlign: 'center', marginTop: 4, marginBottom: 8 }}
      />
    </FlexWidget>
  );
}

function WidgetBody({ content, layout, colors }: { content: WidgetContent; layout: WidgetLayout; colors: Colors }) {
  if (typeof content === 'string') return <Message {...MESSAGES[content]} colors={colors} />;
  if (content.items.length === 0) return <Message {...MESSAGES.empty} colors={colors} />;
  return (
    <FlexWidget style={{ width: 'match_parent', height: 0, flex: 1, flexGap: 1, flexGapColor: colors.border }}>
      {content.items.slice(0, layout.rowCount).map((item) => (
        <HeadlineRow key={item.storyId} item={item} layout={layout} colors={colors} />
      ))}
    </FlexWidget>
  );
}

/** The Android widget, in both colour schemes. */
export function renderHeadlinesWidget(
  content: WidgetContent,
  { height }: Pick<WidgetInfo, 'height'>,
): WidgetRepresentation {
  const layout = computeWidgetLayout(height, PixelRatio.getFontScale());
  const updateLabel = typeof content === 'string' ? null : `Updated ${formatDayAndTime(content.updatedAt, Date.now())}`;
  const renderWithColors = (colors: Colors) => (
    <FlexWidget
      style={{
        width: 'match_parent',
        height: 'match_parent',
        backgroundColor: colors.card,
        borderRadius: 24,
        paddingHorizontal: 16,
        paddingTop: layout.paddingTop,
        paddingBottom: layout.paddingBottom,
      }}
    >
      <WidgetHeader updateLabel={updateLabel} colors={colors} />
      <WidgetBody content={content} layout={layout} colors={colors} />
    </FlexWidget>
  );
  return { light: renderWithColors(palettes.light as Colors), dark: renderWithColors(palettes.dark as Colors) };
}
