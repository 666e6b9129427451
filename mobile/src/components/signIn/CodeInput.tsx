import { CODE_LENGTH } from '@elsesaid/domain';
import { clsx } from 'clsx';
import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { Text } from '../ui/Text';
import { readCodeDigits } from './readCodeDigits';

// iOS sends no touch to a view at 0.01 or below, which would hide the Paste menu.
const INPUT_OPACITY = 0.02;

interface CodeInputProps {
  code: string;
  onChange: (code: string) => void;
  isInvalid: boolean;
}

/** One invisible input over the cells, so that autofill, paste and screen readers see an ordinary field. */
export function CodeInput({ code, onChange, isInvalid }: CodeInputProps) {
  const [isFocused, setIsFocused] = useState(false);

  function getCellColors(index: number): string {
    if (isInvalid) return 'border-danger bg-card';
    if (index < code.length) return 'border-accent-tint bg-accent-tint';
    return isFocused && index === code.length ? 'border-link bg-card' : 'border-outline bg-card';
  }

  return (
    <View>
      <View aria-hidden className="flex-row gap-1.5">
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            className={clsx('h-[60px] flex-1 items-center justify-center rounded-2xl border-2', getCellColors(index))}
          >
            <Text variant="title">{code[index]}</Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label="Six-digit code"
        value={code}
        onChangeText={(text) => onChange(readCodeDigits(text, code))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        className="absolute inset-0 text-transparent"
        style={{ opacity: INPUT_OPACITY }}
      />
    </View>
  );
}
