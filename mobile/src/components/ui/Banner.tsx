import { View } from 'react-native';
import { formatDayAndTime } from '../../format/formatTime';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useNow } from '../../hooks/useNow';
import { type Tone, useColors } from '../../theme/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export function Banner({ icon, message, tone = 'warning' }: { icon: IconName; message: string; tone?: Tone }) {
  useAnnouncement(message);
  return (
    <View
      className="flex-row items-center gap-2 rounded-2xl px-3.5 py-2.5"
      style={{ backgroundColor: useColors()[`${tone}-tint`] }}
    >
      <Icon name={icon} size={18} color={tone} />
      <Text variant="caption" weight="bold" color={tone} className="flex-1">
        {message}
      </Text>
    </View>
  );
}

/** `updatedAt` is the time of the last successful fetch, or null when there has been none. */
export function OfflineBanner({ updatedAt }: { updatedAt: number | null }) {
  const now = useNow();
  const message = updatedAt ? `Offline, updated ${formatDayAndTime(updatedAt, now)}` : 'Offline';
  return <Banner icon="cloud-offline-outline" message={message} />;
}
