import type { FigureDifference } from '@elsesaid/domain';
import { View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import type { GetOutlet } from '../evidence/outletDirectory';
import { PassageItem } from '../evidence/PassageItem';
import { SheetHeading } from '../evidence/SheetHeading';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { describeValueTime } from './FigureCard';

interface FigureSheetProps {
  figure: FigureDifference;
  getOutlet: GetOutlet;
  isVisible: boolean;
  onClose: () => void;
}

export function FigureSheet({ figure, getOutlet, ...sheetProps }: FigureSheetProps) {
  const now = useNow();
  return (
    <Sheet label="Evidence" {...sheetProps}>
      <SheetHeading overline="Evidence" title={figure.quantity.charAt(0).toUpperCase() + figure.quantity.slice(1)} />
      {figure.values.map((value) => (
        <View key={value.text}>
          <View accessible className="flex-row flex-wrap items-baseline gap-x-2 pb-2">
            <Text variant="subtitle" color="link">
              {value.text}
            </Text>
            <Text variant="caption">reported {describeValueTime(value, figure, now)}</Text>
          </View>
          {value.passages.map((passage, index) => (
            <PassageItem key={index} passage={passage} getOutlet={getOutlet} />
          ))}
        </View>
      ))}
      <Text variant="caption">A figure can change as a story develops, so a difference is not always a mistake.</Text>
    </Sheet>
  );
}
