import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { Tone } from '../../theme/theme';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';

interface StatePanelProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void; isLoading?: boolean };
}

/** Takes the position of content that is empty or unavailable. */
export function StatePanel({ icon, title, message, tone, action }: StatePanelProps) {
  return (
    <View className="items-center justify-center gap-2 rounded-[32px] border-2 border-dashed border-border px-6 py-10">
      <IconDisc icon={icon} size={64} tone={tone} />
      <Text variant="heading" role="heading" className="mt-2 text-center">
        {title}
      </Text>
      {message ? (
        <Text variant="detail" color="secondary" className="text-center">
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} className="mt-3 min-w-40" />}
    </View>
  );
}

interface ErrorPanelProps {
  /** Such as "Couldn’t load stories". */
  title: string;
  error: unknown;
  onRetry: () => void;
}

export function ErrorPanel({ title, error, onRetry }: ErrorPanelProps) {
  const isOffline = useIsOffline(error);
  useAnnouncement(title);
  return (
    <StatePanel
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone={isOffline ? 'warning' : 'danger'}
      title={title}
      message={
        isOffline
          ? 'You seem to be offline. Check your connection and try again.'
          : 'Something went wrong on our side. Try again in a moment.'
      }
      action={{ label: 'Try again', onPress: () => onRetry() }}
    />
  );
}
