import { View } from 'react-native';
import { Text } from '../ui/Text';

export function SheetHeading({ overline, title }: { overline: string; title: string }) {
  return (
    <View className="gap-2">
      <Text variant="overline" color="link">
        {overline}
      </Text>
      <Text variant="heading" role="heading">
        {title}
      </Text>
    </View>
  );
}
