import { clsx } from 'clsx';
import { View } from 'react-native';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentsProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segments<Value extends string>({ options, value, onChange }: SegmentsProps<Value>) {
  return (
    <View role="tablist" className="flex-row rounded-2xl bg-subtle px-1">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-11 shrink grow py-1"
          >
            <View className={clsx('grow justify-center rounded-xl px-1 py-1', isSelected ? 'bg-card' : 'bg-subtle')}>
              <Text
                variant="caption"
                weight="bold"
                color={isSelected ? 'heading' : 'secondary'}
                maxFontSizeMultiplier={1.2}
                className="text-center"
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
