import { type CampaignResponse, RESPONSE_OUTCOME_LABELS } from '@elsesaid/domain';
import { View } from 'react-native';
import { parseCalendarDate } from '../../format/formatDeadline';
import { formatLongDate } from '../../format/formatTime';
import { Badge } from '../ui/Badge';
import { Card, Divider } from '../ui/Card';
import { Text } from '../ui/Text';
import { ExternalLink, TextButton } from '../ui/TextButton';
import { OUTCOME_APPEARANCES } from './campaignLabels';

interface ResponseCardProps {
  response: CampaignResponse;
  /** When given, the card names its campaign and links to it. */
  onOpenCampaign?: () => void;
}

export function ResponseCard({ response, onOpenCampaign }: ResponseCardProps) {
  const { tone, icon } = OUTCOME_APPEARANCES[response.outcome];
  return (
    <Card className="px-4 pt-4">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Badge label={RESPONSE_OUTCOME_LABELS[response.outcome]} tone={tone} icon={icon} />
        <Text variant="caption">{formatLongDate(parseCalendarDate(response.publishedAt))}</Text>
      </View>
      <Text variant="headline" className="mt-2.5">
        {response.from}
      </Text>
      {onOpenCampaign && <Text variant="caption">Re: {response.campaignTitle}</Text>}
      <Text variant="detail" className="mb-3 mt-1.5">
        {response.summary}
      </Text>
      <Divider />
      <View className="flex-row flex-wrap justify-between gap-x-4">
        <ExternalLink
          label="Source document"
          aria-label={`Source document from ${response.from}`}
          url={response.documentUrl}
        />
        {onOpenCampaign && (
          <TextButton
            label="Campaign"
            aria-label={`Campaign: ${response.campaignTitle}`}
            icon="chevron-forward"
            onPress={onOpenCampaign}
          />
        )}
      </View>
    </Card>
  );
}
