import { View } from 'react-native';
import { ActivityList } from '../components/campaigns/ActivityList';
import { CampaignList } from '../components/campaigns/CampaignList';
import { TabHeader } from '../components/ui/Header';
import { IconButton } from '../components/ui/IconButton';
import { Screen } from '../components/ui/Screen';
import { Segments } from '../components/ui/Segments';
import type { TabScreenProps } from '../navigation/routes';

const SEGMENTS = [
  { value: 'active', label: 'Active' },
  { value: 'closed', label: 'Closed' },
  { value: 'activity', label: 'My activity' },
] as const;

export function ActionScreen({ navigation, route }: TabScreenProps<'Action'>) {
  const segment = route.params?.segment ?? 'active';
  return (
    <Screen>
      <TabHeader
        subtitle="Hold news to account"
        title="Take"
        accent="action"
        actions={
          <>
            <IconButton icon="mail-open-outline" label="Responses" onPress={() => navigation.navigate('Responses')} />
            <IconButton icon="person-outline" label="Account" onPress={() => navigation.navigate('Account')} />
          </>
        }
      />
      <View className="px-5 pb-3">
        <Segments options={SEGMENTS} value={segment} onChange={(value) => navigation.setParams({ segment: value })} />
      </View>
      {segment === 'activity' ? (
        <ActivityList onBrowseCampaigns={() => navigation.setParams({ segment: 'active' })} />
      ) : (
        <CampaignList key={segment} filter={segment} />
      )}
    </Screen>
  );
}
