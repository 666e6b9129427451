import { clsx } from 'clsx';
import { type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { useColors } from '../../theme/theme';
import { FONT_FAMILIES, TEXT_STYLES } from '../../theme/typography';
import { ErrorText } from './ErrorText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

type InputProps = TextInputProps & { ref?: Ref<TextInput> };

function ThemedInput({ style, ...props }: InputProps) {
  const colors = useColors();
  const font = { fontFamily: FONT_FAMILIES.regular, fontSize: TEXT_STYLES.body.fontSize, color: colors.heading };
  return (
    <TextInput
      placeholderTextColor={colors.secondary}
      cursorColor={colors.link}
      {...props}
      // iOS misplaces a single line of text when it has a line height.
      style={[font, props.multiline && TEXT_STYLES.body, style]}
    />
  );
}

interface TextFieldProps extends InputProps {
  label: string;
  /** Shown opposite the label, such as a character count. */
  hint?: string;
  error?: string | null;
  containerClassName?: string;
}

/** `className` applies to the input, as `min-h-40` does for a multiline one. */
export function TextField({
  label,
  hint,
  error,
  className,
  containerClassName,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const validBorder = isFocused ? 'border-link' : 'border-outline';
  return (
    <View className={clsx('gap-1.5', containerClassName)}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="overline">{label}</Text>
        {hint ? <Text variant="caption">{hint}</Text> : null}
      </View>
      <ThemedInput
        aria-label={label}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        {...props}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        className={clsx('rounded-2xl border bg-card p-4', error ? 'border-danger' : validBorder, className)}
      />
      {error ? <ErrorText message={error} /> : null}
    </View>
  );
}

interface SearchFieldProps extends InputProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...props }: SearchFieldProps) {
  return (
    <View className="flex-row items-center gap-2 rounded-2xl bg-subtle pl-4 pr-1">
      <Icon name="search" color="secondary" />
      <ThemedInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        {...props}
        className="min-h-12 min-w-0 flex-1"
      />
      {props.value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          variant="plain"
          color="secondary"
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}
