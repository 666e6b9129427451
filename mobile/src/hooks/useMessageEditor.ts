import { type Campaign, type Message, type MessageErrors, validateMessage } from '@elsesaid/domain';
import { useState } from 'react';
import { saveDraft } from '../store/activityStore';
import { dismissToast, showToast } from '../store/toastStore';

const NO_ERRORS: MessageErrors = { subject: null, body: null };

/** Edits `draft`, or the campaign's template when it is null, and stores every edit on the device. */
export function useMessageEditor(campaign: Campaign, draft: Message | null) {
  const [areErrorsVisible, setAreErrorsVisible] = useState(false);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const template = { subject: campaign.subjectTemplate, body: campaign.bodyTemplate };
  const message = draft ?? template;
  const errors = validateMessage(message, campaign);

  function storeMessage(newMessage: Message): void {
    saveDraft(campaign.id, newMessage).then(
      () => setHasSaveFailed(false),
      () => setHasSaveFailed(true),
    );
  }

  return {
    message,
    hasSaveFailed,
    isEdited: message.subject !== template.subject || message.body !== template.body,
    visibleErrors: areErrorsVisible ? errors : NO_ERRORS,
    editMessage(changes: Partial<Message>) {
      // The Undo of an earlier reset would overwrite this edit.
      dismissToast();
      storeMessage({ ...message, ...changes });
    },
    resetMessage() {
      storeMessage(template);
      setAreErrorsVisible(false);
      showToast({ message: 'Reset to the template', action: { label: 'Undo', onPress: () => storeMessage(message) } });
    },
    /** Returns the errors, and keeps them visible from now on. */
    revealErrors(): MessageErrors {
      setAreErrorsVisible(true);
      return errors;
    },
  };
}
