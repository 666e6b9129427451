import { type Campaign, countCharacters, findUnfilledPlaceholders, MAX_BODY_LENGTH } from '@elsesaid/domain';
import { type ReactNode, type RefObject, useRef } from 'react';
import { ScrollView, type TextInput, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { useMessageEditor } from '../../hooks/useMessageEditor';
import { Banner } from '../ui/Banner';
import { Span, Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

// All drafts share one stored value, which Android cannot read back past 2 MB; this stops an enormous paste.
const MAX_INPUT_LENGTH = 4 * MAX_BODY_LENGTH;

interface MessageFieldsProps {
  campaign: Campaign;
  editor: ReturnType<typeof useMessageEditor>;
  hasDraft: boolean;
  scrollViewRef: RefObject<ScrollView | null>;
  /** Shown below the fields. */
  children: ReactNode;
}

/** The body takes the height that the keyboard leaves, and scrolls by itself, which keeps the caret in view. */
export function MessageFields({ campaign, editor, hasDraft, scrollViewRef, children }: MessageFieldsProps) {
  const { message, visibleErrors, hasSaveFailed, editMessage } = editor;
  const bodyInputRef = useRef<TextInput>(null);
  const bodyOffsetRef = useRef(0);
  const lengthText = [countCharacters(message.body), MAX_BODY_LENGTH]
    .map((count) => count.toLocaleString('en-GB'))
    .join(' / ');
  // With large text the longer hint takes two more lines, which pushes the body under the keyboard.
  const isLargeText = useIsLargeText();
  const showsSavedLabel = hasDraft && !hasSaveFailed && !isLargeText;
  const placeholders = findUnfilledPlaceholders(message.body, campaign.bodyTemplate);

  // The keyboard shrinks the scroll view, which on a small phone would leave the body below its edge.
  function revealFocusedBody(): void {
    if (bodyInputRef.current?.isFocused()) scrollViewRef.current?.scrollTo({ y: bodyOffsetRef.current });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow gap-3 px-5"
      onLayout={revealFocusedBody}
    >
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
        maxLength={MAX_INPUT_LENGTH}
        error={visibleErrors.subject}
        onChangeText={(subject) => editMessage({ subject })}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => bodyInputRef.current?.focus()}
      />
      <View
        className="grow"
        onLayout={({ nativeEvent }) => {
          bodyOffsetRef.current = nativeEvent.layout.y;
        }}
      >
        <TextField
          ref={bodyInputRef}
          label="Message"
          multiline
          hint={showsSavedLabel ? `Draft saved · ${lengthText}` : lengthText}
          value={message.body}
          maxLength={MAX_INPUT_LENGTH}
          error={visibleErrors.body}
          onChangeText={(body) => editMessage({ body })}
          onFocus={revealFocusedBody}
          containerClassName="grow"
          className="h-28 grow"
        />
        {placeholders.length > 0 && !visibleErrors.body && (
          <Text variant="caption" className="mt-2">
            Still to fill in: <Span weight="bold">{placeholders.join(', ')}</Span>
          </Text>
        )}
        {children}
      </View>
    </ScrollView>
  );
}
