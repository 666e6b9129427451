import { FRAMING_LABELS } from '@elsesaid/domain';
import { memo, useState } from 'react';
import { View } from 'react-native';
import { formatDayAndTime } from '../../format/formatTime';
import { useNow } from '../../hooks/useNow';
import { HighlightedText, QuoteBlock } from '../evidence/HighlightedText';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { OutletMark } from '../ui/OutletMark';
import { Span, Text } from '../ui/Text';
import { ExternalLink } from '../ui/TextButton';
import { Touchable } from '../ui/Touchable';
import { HeadlineEdits } from './HeadlineEdits';
import type { OutletRow } from './outletRows';

const EDIT_COUNT_WORDS = ['once', 'twice'];

function describeHighlights({ headline, highlights }: OutletRow): string | undefined {
  if (highlights.length === 0) return undefined;
  return `Framing words: ${highlights.map(({ start, end }) => headline.slice(start, end)).join(', ')}`;
}

export const OutletFrameRow = memo(function OutletFrameRow({ row }: { row: OutletRow }) {
  const { outlet, frame, framing, edits } = row;
  const now = useNow();
  // The list reuses this component for other outlets, so the state names the one that is expanded.
  const [expandedOutletId, setExpandedOutletId] = useState<string | null>(null);
  const isExpanded = expandedOutletId === outlet.id;

  return (
    <Card testID="outlet-row" className="gap-2.5 px-4 pb-1 pt-4">
      <View accessible className="flex-row items-center gap-2.5">
        <OutletMark outlet={outlet} size={36} />
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <View className="shrink">
            <Text variant="label">{outlet.name}</Text>
            <Text variant="caption">
              {frame?.isOpinion && (
                <Span weight="bold" color="link">
                  Opinion ·{' '}
                </Span>
              )}
              {formatDayAndTime(row.publishedAt, now)}
            </Text>
          </View>
          {framing && <Badge label={FRAMING_LABELS[framing]} tone={framing} />}
          {row.unlabelledReason && <Badge label={row.unlabelledReason} icon="time-outline" tone="neutral" />}
        </View>
      </View>
      <Text variant="headline" accessibilityHint={describeHighlights(row)}>
        <HighlightedText text={row.headline} highlights={row.highlights} tone={framing ?? 'neutral'} />
      </Text>
      {frame?.quote && (
        <QuoteBlock>
          <Text variant="detail">“{frame.quote}”</Text>
          {frame.speaker && <Text variant="caption">{frame.speaker}</Text>}
        </QuoteBlock>
      )}
      <View className="-mt-2.5">
        <View className="flex-row flex-wrap justify-end gap-x-2">
          {edits.length > 0 && (
            <Touchable
              aria-expanded={isExpanded}
              onPress={() => setExpandedOutletId(isExpanded ? null : outlet.id)}
              className="min-h-11 min-w-36 flex-1 flex-row items-center gap-1"
            >
              <Icon name="create-outline" size={14} color="secondary" />
              <Text variant="caption" className="shrink">
                Headline changed {EDIT_COUNT_WORDS[edits.length - 1] ?? `${edits.length} times`}
              </Text>
              <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={14} color="secondary" />
            </Touchable>
          )}
          <ExternalLink label="Read article" aria-label={`Read article at ${outlet.name}`} url={outlet.articleUrl} />
        </View>
        {isExpanded && <HeadlineEdits edits={edits} />}
      </View>
    </Card>
  );
});
