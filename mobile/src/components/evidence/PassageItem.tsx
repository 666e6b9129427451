import type { Passage } from '@elsesaid/domain';
import { View } from 'react-native';
import type { ColorName } from '../../theme/theme';
import { Text } from '../ui/Text';
import { HighlightedText, QuoteBlock } from './HighlightedText';
import type { GetOutlet } from './outletDirectory';
import { OutletLinkRow } from './OutletLinkRow';

interface PassageItemProps {
  passage: Passage;
  getOutlet: GetOutlet;
  note?: string;
  noteColor?: ColorName;
}

/** An outlet's own words, under the link to the article that holds them. */
export function PassageItem({ passage, getOutlet, ...noteProps }: PassageItemProps) {
  return (
    <View className="pb-3">
      <OutletLinkRow outlet={{ ...getOutlet(passage.outletId), articleUrl: passage.articleUrl }} {...noteProps} />
      <QuoteBlock>
        <Text variant="detail">
          <HighlightedText text={passage.text} highlights={passage.highlights} tone="sympathetic" />
        </Text>
      </QuoteBlock>
    </View>
  );
}
