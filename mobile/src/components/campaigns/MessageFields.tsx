import { type Campaign, countCharacters, findUnfilledPlaceholders, MAX_BODY_LENGTH } from '@elsesaid/domain';
import { useRef } from 'react';
import { type TextInput, View } from 'react-native';
import type { useMessageEditor } from '../../hooks/useMessageEditor';
import { Banner } from '../ui/Banner';
import { Span, Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

interface MessageFieldsProps {
  campaign: Campaign;
  editor: ReturnType<typeof useMessageEditor>;
  hasDraft: boolean;
}

/** The body takes the height that the keyboard leaves, and scrolls by itself, which keeps the caret in view. */
export function MessageFields({ campaign, editor, hasDraft }: MessageFieldsProps) {
  const { message, visibleErrors, hasSaveFailed, editMessage } = editor;
  const bodyInputRef = useRef<TextInput>(null);
  const lengthText = [countCharacters(message.body), MAX_BODY_LENGTH]
    .map((count) => count.toLocaleString('en-GB'))
    .join(' / ');
  const placeholders = findUnfilledPlaceholders(message.body, campaign.bodyTemplate);

  return (
    <View className="grow gap-3">
      <Text variant="caption">
        {campaign.method === 'email'
          ? `To ${campaign.recipient}`
          : 'Copy your text, then paste it into the official form.'}
      </Text>
      {hasSaveFailed && (
        <Banner
          icon="alert-circle-outline"
          tone="danger"
          message="Couldn’t save your draft. Free some storage on this phone."
        />
      )}
      <TextField
        label="Subject"
        value={message.subject}
        error={visibleErrors.subject}
        onChangeText={(subject) => editMessage({ subject })}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => bodyInputRef.current?.focus()}
      />
      <TextField
        ref={bodyInputRef}
        label="Message"
        multiline
        hint={hasDraft && !hasSaveFailed ? `Draft saved · ${lengthText}` : lengthText}
        value={message.body}
        error={visibleErrors.body}
        onChangeText={(body) => editMessage({ body })}
        containerClassName="grow"
        className="h-28 grow"
      />
      {placeholders.length > 0 && !visibleErrors.body && (
        <Text variant="caption" className="-mt-1">
          Still to fill in: <Span weight="bold">{placeholders.join(', ')}</Span>
        </Text>
      )}
    </View>
  );
}
