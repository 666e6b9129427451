import type { FigureDifference, FigureValue } from '@elsesaid/domain';
import { View } from 'react-native';
import { formatDayAndTime } from '../../format/formatTime';
import { useNow } from '../../hooks/useNow';
import type { GetOutlet } from '../evidence/outletDirectory';
import { CARD_CLASS_NAME } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { OutletStack } from '../ui/OutletMark';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const MAX_MARK_COUNT = 3;

/** "by 06:02" for a value that every other value follows, since the figure may simply have changed; else "from 07:15". */
export function describeValueTime(value: FigureValue, figure: FigureDifference, now: number): string {
  const isSuperseded = figure.values.every(
    (other) => other === value || other.firstPublishedAt > value.lastPublishedAt,
  );
  return isSuperseded
    ? `by ${formatDayAndTime(value.lastPublishedAt, now)}`
    : `from ${formatDayAndTime(value.firstPublishedAt, now)}`;
}

interface FigureCardProps {
  figure: FigureDifference;
  getOutlet: GetOutlet;
  onPress: () => void;
}

export function FigureCard({ figure, getOutlet, onPress }: FigureCardProps) {
  const now = useNow();
  const maxAmount = Math.max(...figure.values.map((value) => Math.abs(value.amount)));
  const values = figure.values.map((value) => ({
    ...value,
    outlets: [...new Set(value.passages.map((passage) => passage.outletId))].map(getOutlet),
    time: describeValueTime(value, figure, now),
  }));
  const spokenValues = values.map(
    ({ text, outlets, time }) => `${text}, ${outlets.map((outlet) => outlet.name).join(', ')}, ${time}`,
  );

  return (
    <Touchable
      aria-label={`${figure.quantity}: ${spokenValues.join('; ')}`}
      accessibilityHint="Shows the supporting passages"
      onPress={onPress}
      className={`${CARD_CLASS_NAME} gap-3 p-4`}
    >
      <View className="flex-row items-center gap-2">
        <Text variant="overline" className="flex-1">
          {figure.quantity}
        </Text>
        <Icon name="chevron-forward" size={14} color="link" />
      </View>
      {values.map(({ text, amount, outlets, time }) => (
        <View key={text} className="gap-1.5">
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text variant="subtitle" className="shrink grow">
              {text}
            </Text>
            <View className="shrink flex-row items-center gap-2">
              <Text variant="caption" className="shrink">
                {time}
              </Text>
              <OutletStack outlets={outlets.slice(0, MAX_MARK_COUNT)} size={20} />
            </View>
          </View>
          <View className="h-2 rounded-full bg-subtle">
            <View
              className="h-2 min-w-2 rounded-full bg-link"
              style={{ width: `${(Math.abs(amount) / maxAmount) * 100}%` }}
            />
          </View>
        </View>
      ))}
    </Touchable>
  );
}
