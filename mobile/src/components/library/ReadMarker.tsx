import type { Story } from '@elsesaid/domain';
import { View } from 'react-native';
import { useReadStatus } from '../../hooks/useReadStatus';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export function ReadMarker({ story }: { story: Pick<Story, 'id' | 'sourceCount'> }) {
  const status = useReadStatus(story);
  if (!status) return null;
  const color = status.hasNewSources ? 'success' : 'secondary';
  return (
    <View className="flex-row items-center gap-0.5">
      <Icon name={status.hasNewSources ? 'arrow-up' : 'checkmark-done'} size={15} color={color} />
      <Text variant="caption" weight={status.hasNewSources ? 'bold' : 'regular'} color={color}>
        {status.label}
      </Text>
    </View>
  );
}
