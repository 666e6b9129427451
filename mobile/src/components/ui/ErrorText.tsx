import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Icon } from './Icon';
import { Text } from './Text';

/** An inline error. Only `message` is announced, so `detail` may hold a countdown. */
export function ErrorText({ message, detail }: { message: string; detail?: string }) {
  useAnnouncement(message);
  return (
    <View role="alert" className="flex-row gap-2">
      <View className="pt-0.5">
        <Icon name="alert-circle" size={17} color="danger" />
      </View>
      <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
        <Text variant="detail" weight="bold" color="danger" className="shrink">
          {message}
        </Text>
        {detail ? <Text variant="caption">{detail}</Text> : null}
      </View>
    </View>
  );
}
