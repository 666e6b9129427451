import type { Message } from '@elsesaid/domain';
import { Fragment } from 'react';
import { View } from 'react-native';
import { Card, Divider } from '../ui/Card';
import { Text } from '../ui/Text';

/** A read-only message whose parts can each be copied. */
export function SelectableMessage({ recipient, message }: { recipient: string | null; message: Message }) {
  const fields = [
    ...(recipient ? [{ label: 'To', text: recipient }] : []),
    { label: 'Subject', text: message.subject },
    { label: 'Message', text: message.body },
  ];
  return (
    <Card className="gap-3 p-4">
      {fields.map(({ label, text }, index) => (
        <Fragment key={label}>
          {index > 0 && <Divider />}
          <View className="gap-1">
            <Text variant="overline">{label}</Text>
            <Text selectable color="heading">
              {text}
            </Text>
          </View>
        </Fragment>
      ))}
    </Card>
  );
}
