import type { Campaign, Message } from '@elsesaid/domain';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { confirmManualSend } from '../../hooks/handOffMessage';
import { shareMessage } from '../../hooks/share';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Header } from '../ui/Header';
import { Screen, ScreenScrollView } from '../ui/Screen';
import { Text } from '../ui/Text';
import { SelectableMessage } from './SelectableMessage';

const WARNINGS = {
  noMailApp: 'We couldn’t open a mail app on this phone.',
  tooLong: 'This message is too long to pass to a mail app in one piece.',
  requested: null,
};
export type ManualSendReason = keyof typeof WARNINGS;

interface ManualSendProps {
  campaign: Campaign;
  message: Message;
  reason: ManualSendReason;
  onBack: () => void;
}

/** Offers an e-mail through the share sheet and as selectable text. */
export function ManualSend({ campaign, message, reason, onBack }: ManualSendProps) {
  const navigation = useNavigation();
  // This view is part of Compose, which the system's back gesture would close. A deep link's POP_TO still does.
  usePreventRemove(true, ({ data: { action } }) => (action.type === 'POP_TO' ? navigation.dispatch(action) : onBack()));
  const warning = WARNINGS[reason];
  return (
    <Screen
      footer={
        <>
          <Button label="Share message" icon="share-outline" onPress={() => shareMessage(message)} />
          <Button label="I’ve sent it" variant="secondary" onPress={() => confirmManualSend(campaign, message)} />
        </>
      }
    >
      <Header title="Send another way" onBack={onBack} />
      <ScreenScrollView>
        {warning && <Banner icon="mail-outline" message={warning} />}
        <Text variant="detail">
          Touch and hold the address to copy it. Then share the message with any mail app, or copy it too.
        </Text>
        <SelectableMessage recipient={campaign.recipient} message={message} />
      </ScreenScrollView>
    </Screen>
  );
}
