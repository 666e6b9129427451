import { type Campaign, isCampaignOpen } from '@elsesaid/domain';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { formatDeadline, formatTimeLeft } from '../../format/formatDeadline';
import type { ActivityEntry } from '../../store/mergeActivity';
import { Badge } from '../ui/Badge';
import { Card, Divider } from '../ui/Card';
import { Text } from '../ui/Text';
import { ExternalLink } from '../ui/TextButton';
import { formatParticipantCount } from './campaignLabels';
import { CampaignResponses } from './CampaignResponses';
import { CampaignStoryLink } from './CampaignStoryLink';
import { CampaignTarget } from './CampaignTarget';
import { ParticipationCard } from './ParticipationCard';

function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View className="mt-2 gap-2.5">
      <Text variant="heading" role="heading">
        {title}
      </Text>
      {children}
    </View>
  );
}

function NumberedItem({ index, text, children }: { index: number; text: string; children?: ReactNode }) {
  return (
    <View className="flex-row items-start gap-3">
      <View className="min-h-[26px] min-w-[26px] items-center justify-center rounded-full bg-accent-tint px-1">
        <Text variant="badge" color="accent">
          {index + 1}
        </Text>
      </View>
      <View className="flex-1 items-start pt-0.5">
        <Text variant="detail">{text}</Text>
        {children}
      </View>
    </View>
  );
}

interface CampaignDetailsProps {
  campaign: Campaign;
  entry: ActivityEntry | null;
  now: number;
}

export function CampaignDetails({ campaign, entry, now }: CampaignDetailsProps) {
  const isOpen = isCampaignOpen(campaign, now);
  return (
    <>
      <CampaignTarget campaign={campaign} />
      <Text variant="title" role="heading">
        {campaign.title}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        <Badge label={formatParticipantCount(campaign, isOpen)} />
        <Badge label={formatDeadline(campaign, now)} tone={formatTimeLeft(campaign, now) ? 'warning' : 'neutral'} />
      </View>
      {entry && <ParticipationCard entry={entry} isOpen={isOpen} now={now} />}
      {campaign.responseCount > 0 && (
        <Section title={campaign.responseCount === 1 ? 'Response' : 'Responses'}>
          <CampaignResponses key={campaign.responseCount} campaignId={campaign.id} />
        </Section>
      )}
      <Section title="Evidence">
        <Card className="gap-3 p-4">
          {campaign.evidence.map(({ text, url, sourceName }, index) => (
            <Fragment key={index}>
              {index > 0 && <Divider />}
              <NumberedItem index={index} text={text}>
                <ExternalLink label={sourceName} url={url} className="-mb-3 -mt-2" />
              </NumberedItem>
            </Fragment>
          ))}
        </Card>
      </Section>
      <Section title={isOpen ? 'What to do' : 'What readers were asked to do'}>
        <Card className="gap-3 p-4">
          {campaign.instructions.map((text, index) => (
            <NumberedItem key={index} index={index} text={text} />
          ))}
        </Card>
      </Section>
      {campaign.storyId && <CampaignStoryLink storyId={campaign.storyId} />}
    </>
  );
}
