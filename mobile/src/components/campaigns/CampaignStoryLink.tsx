import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { formatCount } from '../../format/formatCount';
import { getStoryQuery } from '../../hooks/storyQueries';
import { SummaryRow } from './SummaryRow';

/** Renders nothing for a story that was withdrawn or has not loaded. */
export function CampaignStoryLink({ storyId }: { storyId: string }) {
  const navigation = useNavigation();
  const { data: lookup } = useQuery(getStoryQuery(storyId));
  if (lookup?.status !== 'found') return null;
  return (
    <SummaryRow
      icon="newspaper-outline"
      title={lookup.story.headline}
      detail={`See the story from ${formatCount(lookup.story.sourceCount, 'source')}`}
      onPress={() => navigation.navigate('Story', { storyId })}
    />
  );
}
