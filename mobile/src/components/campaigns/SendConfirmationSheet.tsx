import { View } from 'react-native';
import { answerHandoff, useActivityStore } from '../../store/activityStore';
import { recordActivitySent } from '../../store/reviewPromptStore';
import { showToast } from '../../store/toastStore';
import { Button } from '../ui/Button';
import { IconDisc } from '../ui/IconDisc';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

const QUESTION = 'Did you send it?';

export function SendConfirmationSheet() {
  const handoff = useActivityStore((state) => (state.isOpeningApp ? null : state.handoff));
  if (!handoff) return null;

  const keepDraft = () => answerHandoff('drafted');
  function confirmSent(): void {
    answerHandoff('sent');
    showToast({ message: 'Thank you for taking part' });
    recordActivitySent();
  }

  return (
    <Sheet
      isVisible
      label={QUESTION}
      onClose={keepDraft}
      footer={
        <View className="flex-row gap-3 pt-1">
          <Button label="No" variant="secondary" className="flex-1" onPress={keepDraft} />
          <Button label="Yes" className="flex-1" onPress={confirmSent} />
        </View>
      }
    >
      <IconDisc icon="paper-plane-outline" size={56} />
      <View className="gap-1">
        <Text variant="title" role="heading">
          {QUESTION}
        </Text>
        <Text variant="caption">{handoff.campaignTitle}</Text>
      </View>
      <Text>
        We can’t see {handoff.method === 'email' ? 'your mail' : 'the form'}, so tell us and we’ll count you in.
      </Text>
    </Sheet>
  );
}
