import { isCampaignOpen } from '@elsesaid/domain';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { View } from 'react-native';
import { formatCount } from '../../format/formatCount';
import { formatRelativeTime } from '../../format/formatTime';
import { getCampaignQuery } from '../../hooks/campaignQueries';
import { type ActivityEntry, hasSentMessage } from '../../store/mergeActivity';
import { Badge } from '../ui/Badge';
import { Card, Divider } from '../ui/Card';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';
import { Touchable } from '../ui/Touchable';
import { STATUS_BADGES, STATUS_NOTES } from './campaignLabels';
import { CampaignTarget } from './CampaignTarget';

const STATUS_VERBS = { drafted: 'Edited', abandoned: 'Discarded', sending: 'Sent', sent: 'Sent', uncounted: 'Sent' };

export function ActivityCard({ entry, now }: { entry: ActivityEntry; now: number }) {
  const { campaignId, status, message, updatedAt } = entry;
  const navigation = useNavigation();
  const { data: campaign } = useQuery(getCampaignQuery(campaignId));
  const responseCount = campaign?.responseCount ?? 0;
  const canContinue = status === 'drafted' && campaign && isCampaignOpen(campaign, now);
  const badge = <Badge {...STATUS_BADGES[status]} />;

  return (
    <Card className="px-4">
      <Touchable className="gap-2.5 pb-2.5 pt-4" onPress={() => navigation.navigate('Campaign', { campaignId })}>
        {campaign ? (
          <CampaignTarget campaign={campaign}>{badge}</CampaignTarget>
        ) : (
          <View className="flex-row">{badge}</View>
        )}
        <Text variant="heading">{campaign?.title ?? message?.subject ?? 'Campaign'}</Text>
        {STATUS_NOTES[status] && <Text variant="detail">{STATUS_NOTES[status]}</Text>}
      </Touchable>
      <Divider />
      <View className="min-h-11 flex-row flex-wrap items-center gap-x-4">
        <Text variant="caption" className="grow py-3">
          {STATUS_VERBS[status]} {formatRelativeTime(updatedAt, now)}
        </Text>
        {responseCount > 0 && (
          <TextButton
            label={`Read ${formatCount(responseCount, 'response')}`}
            icon="chevron-forward"
            onPress={() => navigation.navigate('Responses', { campaignId })}
          />
        )}
        {responseCount === 0 && hasSentMessage(entry) && campaign && (
          <Text variant="caption" className="py-3">
            No response yet
          </Text>
        )}
        {canContinue && (
          <TextButton
            label="Continue"
            icon="chevron-forward"
            onPress={() => navigation.navigate('Compose', { campaignId })}
          />
        )}
      </View>
    </Card>
  );
}
