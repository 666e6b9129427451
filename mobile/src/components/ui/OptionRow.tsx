import type { ReactNode } from 'react';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface OptionRowProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  leading?: ReactNode;
  /** Shown before the radio mark. */
  detail?: string;
}

/** One choice of a `radiogroup`. */
export function OptionRow({ label, isSelected, onPress, leading, detail }: OptionRowProps) {
  return (
    <Touchable
      role="radio"
      aria-label={detail ? `${label}, ${detail}` : label}
      aria-checked={isSelected}
      onPress={onPress}
      className="min-h-12 flex-row items-center gap-3 py-1"
    >
      {leading}
      <Text weight="medium" color="heading" className="flex-1">
        {label}
      </Text>
      {detail ? <Text variant="caption">{detail}</Text> : null}
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isSelected ? 'link' : 'outline'}
      />
    </Touchable>
  );
}
