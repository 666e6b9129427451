import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Divider } from './Card';
import { Text } from './Text';

/** A card of rows with a rule between them, under an optional heading. */
export function RowGroup({ title, children }: { title?: string; children: ReactNode }) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View className="mt-2 gap-2">
      {title ? (
        <Text variant="overline" role="heading">
          {title}
        </Text>
      ) : null}
      <Card className="px-4 py-0.5">
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}
