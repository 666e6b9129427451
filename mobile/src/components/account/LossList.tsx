import { View } from 'react-native';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** Lists what an action would remove. */
export function LossList({ losses }: { losses: string[] }) {
  return (
    <View className="gap-2">
      {losses.map((loss) => (
        <View key={loss} className="flex-row gap-2">
          <View className="pt-px">
            <Icon name="close-circle-outline" size={19} color="danger" />
          </View>
          <Text variant="detail" className="flex-1">
            {loss}
          </Text>
        </View>
      ))}
    </View>
  );
}
