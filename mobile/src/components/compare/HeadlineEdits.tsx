import type { HeadlineEdit } from '@elsesaid/domain';
import { Fragment } from 'react';
import { View } from 'react-native';
import { formatMoment } from '../../format/formatTime';
import { useNow } from '../../hooks/useNow';
import { useColors } from '../../theme/theme';
import { Span, Text } from '../ui/Text';

function joinPartsWithout({ parts }: HeadlineEdit, change: 'added' | 'removed'): string {
  return parts
    .filter((part) => part.change !== change)
    .map((part) => part.text)
    .join('');
}

/** Each edit as a word diff: removed words are struck through, and added ones underlined. */
export function HeadlineEdits({ edits }: { edits: HeadlineEdit[] }) {
  const now = useNow();
  const colors = useColors();
  const partStyles = {
    kept: undefined,
    removed: { color: colors.danger, backgroundColor: colors['danger-tint'], textDecorationLine: 'line-through' },
    added: { color: colors.success, backgroundColor: colors['success-tint'], textDecorationLine: 'underline' },
  } as const;

  return edits.map((edit) => (
    <View key={edit.changedAt} className="mb-3 gap-1 rounded-2xl bg-subtle p-3">
      <Text variant="caption">Change seen {formatMoment(edit.changedAt, now)}</Text>
      <Text
        variant="detail"
        accessibilityLabel={`Before: ${joinPartsWithout(edit, 'added')}. After: ${joinPartsWithout(edit, 'removed')}`}
      >
        {edit.parts.map((part, index) => (
          <Fragment key={index}>
            {part.change === 'added' && edit.parts[index - 1]?.change === 'removed' && ' '}
            <Span style={partStyles[part.change]}>{part.text}</Span>
          </Fragment>
        ))}
      </Text>
    </View>
  ));
}
