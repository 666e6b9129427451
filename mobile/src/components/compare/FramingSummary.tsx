import { FRAMING_LABELS } from '@elsesaid/domain';
import { View } from 'react-native';
import { formatCount } from '../../format/formatCount';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { countFramings, type OutletRow } from './outletRows';
import { ProportionBar } from './ProportionBar';

export function FramingSummary({ rows }: { rows: OutletRow[] }) {
  const counts = countFramings(rows);
  const labelledCount = rows.filter((row) => row.framing !== null).length;
  const isAllNeutral = counts.length === 1 && counts[0]?.framing === 'neutral';
  return (
    <Card accessible className="gap-3 p-4">
      <Text variant="overline">How {formatCount(labelledCount, 'outlet frames', 'outlets frame')} it</Text>
      <ProportionBar parts={counts.map(({ framing, count }) => ({ color: framing, count }))} />
      <View className="flex-row flex-wrap gap-x-3 gap-y-1">
        {counts.map(({ framing, count }) => (
          <Text key={framing} variant="caption" weight="bold" color={framing}>
            {count} {FRAMING_LABELS[framing]}
          </Text>
        ))}
        {isAllNeutral && <Text variant="caption">We found no loaded wording</Text>}
      </View>
    </Card>
  );
}
