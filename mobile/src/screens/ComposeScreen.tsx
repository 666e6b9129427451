import { isCampaignOpen, MINUTE_MS } from '@elsesaid/domain';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { MessageEditor } from '../components/campaigns/MessageEditor';
import { MissingCampaignScreen } from '../components/campaigns/MissingCampaignScreen';
import { ReadOnlyMessage } from '../components/campaigns/ReadOnlyMessage';
import { getCampaignQuery } from '../hooks/campaignQueries';
import { useActivityEntry } from '../hooks/useActivityEntries';
import { useNow } from '../hooks/useNow';
import type { ScreenProps } from '../navigation/routes';
import { hasSentMessage } from '../store/mergeActivity';

export function ComposeScreen({ navigation, route }: ScreenProps<'Compose'>) {
  const { campaignId } = route.params;
  // An editor may close the campaign while the user writes.
  const query = useQuery({ ...getCampaignQuery(campaignId), refetchInterval: MINUTE_MS });
  const entry = useActivityEntry(campaignId);
  const now = useNow();

  const isSent = hasSentMessage(entry);
  const [wasSentOnOpen] = useState(isSent);
  useEffect(() => {
    if (isSent && !wasSentOnOpen && navigation.isFocused()) navigation.goBack();
  }, [isSent, wasSentOnOpen, navigation]);

  const campaign = query.data;
  if (!campaign) return <MissingCampaignScreen query={query} />;
  if (isSent || !isCampaignOpen(campaign, now)) return <ReadOnlyMessage campaign={campaign} entry={entry} />;
  return <MessageEditor campaign={campaign} entry={entry} />;
}
