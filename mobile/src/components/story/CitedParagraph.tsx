import type { CitedSentence } from '@elsesaid/domain';
import { View } from 'react-native';
import type { GetOutlet } from '../evidence/outletDirectory';
import { OutletStack } from '../ui/OutletMark';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const MAX_MARK_COUNT = 3;

function describeSources(sentences: CitedSentence[], outletNames: string[]): string {
  const reportingCount = sentences.length === 1 ? (sentences[0]?.reportingOutletCount ?? 0) : 0;
  if (reportingCount > 1) return `Reported by ${reportingCount}`;
  return outletNames.length === 1 ? `Reported by ${outletNames[0]}` : `From ${outletNames.length} outlets`;
}

interface CitedParagraphProps {
  sentences: CitedSentence[];
  getOutlet: GetOutlet;
  onPress: (sentences: CitedSentence[]) => void;
}

export function CitedParagraph({ sentences, getOutlet, onPress }: CitedParagraphProps) {
  const outletIds = new Set(sentences.flatMap((sentence) => sentence.passages.map((passage) => passage.outletId)));
  const outlets = [...outletIds].map(getOutlet);
  return (
    <Touchable accessibilityHint="Shows the supporting passages" onPress={() => onPress(sentences)} className="gap-2">
      <Text>{sentences.map((sentence) => sentence.text).join(' ')}</Text>
      <View className="flex-row items-center gap-1.5">
        <OutletStack outlets={outlets.slice(0, MAX_MARK_COUNT)} size={20} />
        <Text variant="caption" weight="bold" color="link" className="shrink">
          {describeSources(
            sentences,
            outlets.map((outlet) => outlet.name),
          )}
        </Text>
      </View>
    </Touchable>
  );
}
