import type { Outlet } from '@elsesaid/domain';
import { View } from 'react-native';
import { openLink } from '../../platform/openLink';
import { Icon } from '../ui/Icon';
import { OutletMark } from '../ui/OutletMark';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export function OutletRow({ outlet }: { outlet: Outlet }) {
  const [domain] = outlet.domains;
  return (
    <Touchable role="link" onPress={() => openLink(`https://${domain}`)} className="flex-row items-center gap-3 py-3">
      <OutletMark outlet={outlet} size={36} />
      <View className="flex-1">
        <Text variant="label">{outlet.name}</Text>
        <Text variant="caption">{domain}</Text>
      </View>
      <Icon name="open-outline" size={18} color="secondary" />
    </Touchable>
  );
}
