import type { Campaign } from '@elsesaid/domain';
import { formatLongDate } from '../../format/formatTime';
import { type ActivityEntry, hasSentMessage } from '../../store/mergeActivity';
import { Banner } from '../ui/Banner';
import { Header } from '../ui/Header';
import { Screen, ScreenScrollView } from '../ui/Screen';
import { CampaignClosedButton } from './CampaignButtons';
import { DiscardDraftButton } from './DiscardDraftButton';
import { SelectableMessage } from './SelectableMessage';

/** Compose for a message that was sent, or for a campaign that has closed. */
export function ReadOnlyMessage({ campaign, entry }: { campaign: Campaign; entry: ActivityEntry | null }) {
  const isSent = entry !== null && hasSentMessage(entry);
  return (
    <Screen footer={isSent ? null : <CampaignClosedButton />}>
      <Header title="Your message" actions={<DiscardDraftButton entry={entry} />} />
      <ScreenScrollView>
        {isSent ? (
          <Banner
            icon="checkmark-circle"
            tone="success"
            message={`You sent this on ${formatLongDate(entry.updatedAt)}.`}
          />
        ) : (
          <Banner icon="lock-closed-outline" message="This campaign has closed and takes no more messages." />
        )}
        {entry?.message && <SelectableMessage recipient={campaign.recipient} message={entry.message} />}
      </ScreenScrollView>
    </Screen>
  );
}
