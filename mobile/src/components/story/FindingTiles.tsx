import type { Analysis } from '@elsesaid/domain';
import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions, View } from 'react-native';
import type { CompareSection } from '../../navigation/routes';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const TILE_MIN_WIDTH = 84;

interface FindingTilesProps {
  analysis: Analysis;
  framingCount: number;
}

/** What Compare holds, as a count for each of its sections. */
export function FindingTiles({ analysis, framingCount }: FindingTilesProps) {
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const tiles: { section: CompareSection; count: number; singular: string; plural: string }[] = [
    { section: 'outlets', count: framingCount, singular: 'framing', plural: 'framings' },
    {
      section: 'missingContext',
      count: analysis.missingFacts.length,
      singular: 'fact left out',
      plural: 'facts left out',
    },
    { section: 'figures', count: analysis.figures.length, singular: 'figure differs', plural: 'figures differ' },
  ];
  return (
    <View className="flex-row flex-wrap gap-2">
      {tiles.map(({ section, count, singular, plural }) => {
        const label = count === 1 ? singular : plural;
        return (
          <Touchable
            key={section}
            aria-label={`${count} ${label}`}
            onPress={() => navigation.navigate('Compare', { storyId: analysis.storyId, section })}
            style={{ minWidth: TILE_MIN_WIDTH * fontScale }}
            className="flex-1 rounded-[20px] border border-border bg-card py-3 pl-3.5 pr-2"
          >
            <Text variant="subtitle" color={count > 0 ? 'link' : 'secondary'}>
              {count}
            </Text>
            <Text variant="caption">{label}</Text>
          </Touchable>
        );
      })}
    </View>
  );
}
