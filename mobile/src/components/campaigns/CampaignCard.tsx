import { type Campaign, isCampaignOpen } from '@elsesaid/domain';
import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import { View } from 'react-native';
import { formatCount } from '../../format/formatCount';
import { formatDeadline, formatTimeLeft } from '../../format/formatDeadline';
import { useActivityEntry } from '../../hooks/useActivityEntries';
import type { ColorName } from '../../theme/theme';
import { Badge } from '../ui/Badge';
import { CARD_CLASS_NAME, Divider } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { formatParticipantCount, OUTCOME_APPEARANCES, STATUS_BADGES } from './campaignLabels';
import { CampaignTarget } from './CampaignTarget';

function IconCaption({ icon, text, color }: { icon: IconName; text: string; color?: ColorName }) {
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      <Icon name={icon} size={16} color={color ?? 'secondary'} />
      <Text variant="caption" color={color} weight={color && 'bold'} className="shrink">
        {text}
      </Text>
    </View>
  );
}

interface CampaignCardProps {
  campaign: Campaign;
  now: number;
  /** States what the target answered instead of counting its responses. */
  showsOutcome: boolean;
}

export function CampaignCard({ campaign, now, showsOutcome }: CampaignCardProps) {
  const navigation = useNavigation();
  const entry = useActivityEntry(campaign.id);
  const outcome = showsOutcome && campaign.outcome ? OUTCOME_APPEARANCES[campaign.outcome] : null;
  const timeLeft = formatTimeLeft(campaign, now);

  return (
    <Touchable
      className={clsx(CARD_CLASS_NAME, 'gap-2.5 p-4')}
      onPress={() => navigation.navigate('Campaign', { campaignId: campaign.id })}
    >
      <CampaignTarget campaign={campaign}>
        {!showsOutcome && campaign.responseCount > 0 && (
          <Badge label={formatCount(campaign.responseCount, 'response')} />
        )}
        {entry && entry.status !== 'abandoned' && <Badge {...STATUS_BADGES[entry.status]} />}
      </CampaignTarget>
      <Text variant="heading">{campaign.title}</Text>
      {outcome && (
        <IconCaption icon={outcome.icon} color={outcome.tone} text={`${campaign.target} ${outcome.predicate}`} />
      )}
      <Divider />
      <View className="flex-row flex-wrap justify-between gap-x-3 gap-y-1">
        <IconCaption icon="people-outline" text={formatParticipantCount(campaign, isCampaignOpen(campaign, now))} />
        <IconCaption
          icon="time-outline"
          text={timeLeft ?? formatDeadline(campaign, now)}
          color={timeLeft ? 'warning' : undefined}
        />
      </View>
    </Touchable>
  );
}
