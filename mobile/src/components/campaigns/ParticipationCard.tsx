import { useNavigation } from '@react-navigation/native';
import { formatShortDate } from '../../format/formatTime';
import { type ActivityEntry, hasSentMessage } from '../../store/mergeActivity';
import { STATUS_BADGES, STATUS_NOTES } from './campaignLabels';
import { SummaryRow } from './SummaryRow';

interface ParticipationCardProps {
  entry: ActivityEntry;
  isOpen: boolean;
  now: number;
}

/** Leads to the user's sent message, or to the draft of a campaign that has closed. */
export function ParticipationCard({ entry, isOpen, now }: ParticipationCardProps) {
  const { campaignId, status, message, updatedAt } = entry;
  const navigation = useNavigation();
  const { icon, tone } = STATUS_BADGES[status];
  const openMessage = () => navigation.navigate('Compose', { campaignId });

  if (hasSentMessage(entry)) {
    return (
      <SummaryRow
        icon={icon}
        tone={tone}
        title={`You took part on ${formatShortDate(updatedAt, now)}`}
        detail={STATUS_NOTES[status] ?? (message ? 'Read your message' : 'You used the official form')}
        onPress={message ? openMessage : undefined}
      />
    );
  }
  if (isOpen || !message) return null;
  return <SummaryRow icon={icon} tone={tone} title="You left a draft" detail="Read your draft" onPress={openMessage} />;
}
