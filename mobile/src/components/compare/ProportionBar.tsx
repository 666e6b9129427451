import { View } from 'react-native';
import { type ColorName, useColors } from '../../theme/theme';

/** Decorative: the counts must also be given in text. */
export function ProportionBar({ parts }: { parts: { color: ColorName; count: number }[] }) {
  const colors = useColors();
  return (
    <View aria-hidden className="flex-row gap-[3px]">
      {parts
        .filter(({ count }) => count > 0)
        .map(({ color, count }, index) => (
          <View
            key={index}
            className="h-2.5 min-w-2.5 rounded-full"
            style={{ flex: count, backgroundColor: colors[color] }}
          />
        ))}
    </View>
  );
}
