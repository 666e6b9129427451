import { accountDeletionInputSchema, DELETION_CONFIRMATION } from '@elsesaid/domain';
import { useState } from 'react';
import { View } from 'react-native';
import { LossList } from '../components/account/LossList';
import { openSubscriptionSettings } from '../components/account/openSubscriptionSettings';
import { Button } from '../components/ui/Button';
import { Card } from '../components/ui/Card';
import { Header } from '../components/ui/Header';
import { IconDisc } from '../components/ui/IconDisc';
import { Screen, ScreenScrollView } from '../components/ui/Screen';
import { Text } from '../components/ui/Text';
import { TextButton } from '../components/ui/TextButton';
import { TextField } from '../components/ui/TextField';
import { useAccountDeletion } from '../hooks/useAccountDeletion';

const LOSSES = [
  'Your e-mail address and sign-in',
  'Your saved stories and topics',
  'Your campaign activity and drafts',
];

export function DeleteAccountScreen() {
  const [confirmation, setConfirmation] = useState('');
  const { deleteAccount, isDeleting, errorMessage } = useAccountDeletion();
  const isConfirmed = accountDeletionInputSchema.safeParse({ confirmation }).success;
  return (
    <Screen
      // The field is in the footer, so that the keyboard never covers it.
      footer={
        <>
          <TextField
            label={`Type ${DELETION_CONFIRMATION} to confirm`}
            value={confirmation}
            onChangeText={setConfirmation}
            error={errorMessage}
            editable={!isDeleting}
            autoCapitalize="characters"
            autoCorrect={false}
            autoComplete="off"
            returnKeyType="done"
          />
          <Button
            label="Delete my account"
            variant="danger"
            disabled={!isConfirmed}
            isLoading={isDeleting}
            onPress={() => deleteAccount(confirmation)}
          />
        </>
      }
    >
      <Header title="Delete account" />
      <ScreenScrollView>
        <Card className="gap-3 p-4">
          <Text variant="heading" role="heading">
            This can’t be undone
          </Text>
          <Text variant="detail">Your account closes at once, and we erase:</Text>
          <LossList losses={LOSSES} />
        </Card>
        <Card className="flex-row gap-3 p-4">
          <IconDisc icon="card-outline" size={36} tone="warning" />
          <View className="flex-1 items-start gap-1">
            <Text variant="label">Have a subscription?</Text>
            <Text variant="detail">The store keeps charging you until you cancel it there.</Text>
            <TextButton
              label="Cancel it in the store"
              role="link"
              icon="open-outline"
              className="-mb-3 -mt-1"
              onPress={openSubscriptionSettings}
            />
          </View>
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}
