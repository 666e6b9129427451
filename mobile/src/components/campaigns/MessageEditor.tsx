import { type Campaign, isCampaignOpen } from '@elsesaid/domain';
import { useRef, useState } from 'react';
import { Keyboard, type ScrollView, View } from 'react-native';
import { openMailApp, openOfficialForm } from '../../hooks/handOffMessage';
import { shareMessage } from '../../hooks/share';
import { useMessageEditor } from '../../hooks/useMessageEditor';
import type { ActivityEntry } from '../../store/mergeActivity';
import { showToast } from '../../store/toastStore';
import { Button } from '../ui/Button';
import { Header } from '../ui/Header';
import { Screen } from '../ui/Screen';
import { TextButton } from '../ui/TextButton';
import { DiscardDraftButton } from './DiscardDraftButton';
import { ManualSend, type ManualSendReason } from './ManualSend';
import { MessageFields } from './MessageFields';

export function MessageEditor({ campaign, entry }: { campaign: Campaign; entry: ActivityEntry | null }) {
  const draft = entry?.message ?? null;
  const editor = useMessageEditor(campaign, draft);
  const [manualSendReason, setManualSendReason] = useState<ManualSendReason | null>(null);
  const scrollViewRef = useRef<ScrollView>(null);
  const message = { subject: editor.message.subject.trim(), body: editor.message.body.trim() };
  const isForm = campaign.method === 'form';

  /** Calls `handOff` for a valid message, and otherwise scrolls to the first error. */
  function submitMessage(handOff: () => unknown): void {
    // The screen learns of a passed deadline only once a minute.
    if (!isCampaignOpen(campaign, Date.now())) return showToast({ message: 'Campaign closed' });
    const errors = editor.revealErrors();
    if (errors.subject) return scrollViewRef.current?.scrollTo({ y: 0 });
    if (errors.body) return scrollViewRef.current?.scrollToEnd();
    Keyboard.dismiss();
    handOff();
  }

  async function sendEmail(): Promise<void> {
    const result = await openMailApp(campaign, message);
    if (result !== 'opened') setManualSendReason(result);
  }

  if (manualSendReason) {
    return (
      <ManualSend
        campaign={campaign}
        message={message}
        reason={manualSendReason}
        onBack={() => setManualSendReason(null)}
      />
    );
  }
  return (
    <Screen
      footer={
        isForm ? (
          <Button
            label="Open official form"
            icon="open-outline"
            onPress={() => submitMessage(() => openOfficialForm(campaign, message))}
          />
        ) : (
          <Button
            label="Send"
            icon="paper-plane-outline"
            accessibilityHint="Opens your mail app with this message"
            onPress={() => submitMessage(sendEmail)}
          />
        )
      }
    >
      <Header title="Your message" actions={<DiscardDraftButton entry={entry} />} />
      <MessageFields campaign={campaign} editor={editor} hasDraft={draft !== null} scrollViewRef={scrollViewRef}>
        <View className="flex-row flex-wrap justify-between gap-x-4">
          {isForm ? (
            <TextButton
              label="Share or copy text"
              icon="share-outline"
              onPress={() => submitMessage(() => shareMessage(message))}
            />
          ) : (
            <TextButton
              label="Send another way"
              onPress={() => submitMessage(() => setManualSendReason('requested'))}
            />
          )}
          {editor.isEdited && <TextButton label="Reset to template" onPress={editor.resetMessage} />}
        </View>
      </MessageFields>
    </Screen>
  );
}
