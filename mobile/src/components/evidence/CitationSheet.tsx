import type { CitedSentence } from '@elsesaid/domain';
import { View } from 'react-native';
import { formatCount } from '../../format/formatCount';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import type { GetOutlet } from './outletDirectory';
import { PassageItem } from './PassageItem';
import { SheetHeading } from './SheetHeading';

interface CitationSheetProps {
  sentences: CitedSentence[];
  getOutlet: GetOutlet;
  isVisible: boolean;
  onClose: () => void;
}

export function CitationSheet({ sentences, getOutlet, ...sheetProps }: CitationSheetProps) {
  return (
    <Sheet label="Evidence" {...sheetProps}>
      {sentences.map((sentence, index) => {
        const unlistedCount = sentence.reportingOutletCount - sentence.passages.length;
        return (
          <View key={sentence.text} className="gap-3">
            <SheetHeading
              overline={sentences.length > 1 ? `Evidence · ${index + 1} of ${sentences.length}` : 'Evidence'}
              title={sentence.text}
            />
            <View>
              {sentence.passages.map((passage) => (
                <PassageItem
                  key={passage.outletId}
                  passage={passage}
                  getOutlet={getOutlet}
                  note={passage.text === sentence.text ? 'Word for word' : undefined}
                />
              ))}
              {unlistedCount > 0 && (
                <Text variant="caption" className="pb-3">
                  Also reported by {formatCount(unlistedCount, 'other outlet')}.
                </Text>
              )}
            </View>
          </View>
        );
      })}
    </Sheet>
  );
}
