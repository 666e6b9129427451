import { FRAMING_LABELS } from '@elsesaid/domain';
import { View } from 'react-native';
import { HighlightedText } from '../evidence/HighlightedText';
import { Badge } from '../ui/Badge';
import { Text } from '../ui/Text';

const HEADLINES = [
  { text: 'Chaos shuts port', highlightEnd: 5, framing: 'alarmist', rotation: '-2deg' },
  { text: 'Port closes for a day', highlightEnd: 0, framing: 'neutral', rotation: '1.5deg' },
  { text: 'Minor delay at port', highlightEnd: 5, framing: 'dismissive', rotation: '-1deg' },
] as const;

/** A picture of what the app does: one invented event under three headlines. */
export function FramingIllustration() {
  return (
    <View aria-hidden className="px-2">
      {HEADLINES.map(({ text, highlightEnd, framing, rotation }) => (
        <View
          key={framing}
          className="flex-row flex-wrap items-center justify-between gap-x-2 rounded-2xl border border-border bg-card py-2.5 pl-3.5 pr-2.5"
          style={{ transform: [{ rotate: rotation }] }}
        >
          <Text variant="caption" weight="bold" color="heading">
            <HighlightedText text={text} highlights={[{ start: 0, end: highlightEnd }]} tone={framing} />
          </Text>
          <Badge label={FRAMING_LABELS[framing]} tone={framing} />
        </View>
      ))}
    </View>
  );
}
