import { View } from 'react-native';
import { AlertsRow } from '../components/account/AlertsRow';
import { AppearanceRow } from '../components/account/AppearanceRow';
import { openSubscriptionSettings } from '../components/account/openSubscriptionSettings';
import { ProfileCard } from '../components/account/ProfileCard';
import { SettingsRow } from '../components/account/SettingsRow';
import { SignOutRow } from '../components/account/SignOutRow';
import { Header } from '../components/ui/Header';
import { RowGroup } from '../components/ui/RowGroup';
import { Screen, ScreenScrollView } from '../components/ui/Screen';
import { TextButton } from '../components/ui/TextButton';
import { useCurrentUser, useHasProAccess } from '../hooks/useCurrentUser';
import type { ScreenProps } from '../navigation/routes';
import { getSiteUrl, openLink } from '../platform/openLink';

const getPageProps = (path: string) => ({ role: 'link', onPress: () => openLink(getSiteUrl(path)) }) as const;

export function AccountScreen({ navigation }: ScreenProps<'Account'>) {
  const { data: user } = useCurrentUser();
  const hasProAccess = useHasProAccess();
  return (
    <Screen>
      <Header title="Account" />
      <ScreenScrollView>
        <ProfileCard />
        <RowGroup title="Settings">
          {user && !hasProAccess && (
            <SettingsRow icon="star-outline" label="Get Elsesaid Pro" onPress={() => navigation.navigate('Paywall')} />
          )}
          <SettingsRow icon="card-outline" label="Manage subscription" role="link" onPress={openSubscriptionSettings} />
          <AlertsRow />
          <AppearanceRow />
        </RowGroup>
        <RowGroup title="About">
          <SettingsRow icon="sparkles-outline" label="How it works" {...getPageProps('/method')} />
          <SettingsRow
            icon="newspaper-outline"
            label="Outlets we read"
            onPress={() => navigation.navigate('Outlets')}
          />
          <SettingsRow icon="chatbubble-outline" label="Contact" {...getPageProps('/contact')} />
        </RowGroup>
        <RowGroup>
          <SignOutRow />
          <SettingsRow
            icon="trash-outline"
            label="Delete account"
            isDestructive
            trailing={null}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </RowGroup>
        <View className="flex-row flex-wrap justify-center gap-x-6">
          <TextButton label="Privacy" {...getPageProps('/privacy')} />
          <TextButton label="Terms" {...getPageProps('/terms')} />
        </View>
      </ScreenScrollView>
    </Screen>
  );
}
