import { View } from 'react-native';
import { useSignOut } from '../../hooks/useSignOut';
import { Button } from '../ui/Button';
import { IconDisc } from '../ui/IconDisc';
import { Sheet } from '../ui/Sheet';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';
import { LossList } from './LossList';
import { SettingsRow } from './SettingsRow';

export function SignOutRow() {
  const { requestSignOut, isSyncing, losses, cancel, confirm } = useSignOut();
  return (
    <>
      <SettingsRow
        icon="log-out-outline"
        label="Sign out"
        disabled={isSyncing}
        trailing={isSyncing ? <Spinner label="Syncing" /> : null}
        onPress={requestSignOut}
      />
      <Sheet
        label="Sign out and discard?"
        isVisible={losses.length > 0}
        onClose={cancel}
        footer={
          <>
            <Button label="Discard and sign out" variant="danger" onPress={() => void confirm()} />
            <Button label="Stay signed in" variant="secondary" onPress={cancel} />
          </>
        }
      >
        <IconDisc icon="warning-outline" size={56} tone="warning" />
        <Text variant="subtitle" role="heading">
          Sign out and discard?
        </Text>
        <Text>Signing out removes what is only on this phone:</Text>
        <View className="mb-2">
          <LossList losses={losses} />
        </View>
      </Sheet>
    </>
  );
}
