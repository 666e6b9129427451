import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { type ColorName, useColors } from '../../theme/theme';
import { FONT_FAMILIES, type FontWeight, TEXT_STYLES, type TextVariant } from '../../theme/typography';

const LARGE_FONT_SIZE = 24;
// Like the system's own titles, large text grows less than body text, so that a long word still fits a line.
const MAX_LARGE_FONT_SCALE = 1.4;

interface SpanProps extends NativeTextProps {
  color?: ColorName;
  weight?: FontWeight;
}

/** Text inside a `Text`; it inherits whatever it does not set. */
export function Span({ color, weight, style, ...props }: SpanProps) {
  const colors = useColors();
  return (
    <NativeText
      {...props}
      style={[color && { color: colors[color] }, weight && { fontFamily: FONT_FAMILIES[weight] }, style]}
    />
  );
}

function getDefaultColor(variant: TextVariant): ColorName {
  if (variant === 'caption' || variant === 'overline' || variant === 'lead') return 'secondary';
  return variant === 'body' || variant === 'detail' ? 'body' : 'heading';
}

export function Text({ variant = 'body', color, weight, style, ...props }: SpanProps & { variant?: TextVariant }) {
  const variantStyle = TEXT_STYLES[variant];
  return (
    <Span
      maxFontSizeMultiplier={variantStyle.fontSize >= LARGE_FONT_SIZE ? MAX_LARGE_FONT_SCALE : undefined}
      {...props}
      color={color ?? getDefaultColor(variant)}
      style={[variantStyle, weight && { fontFamily: FONT_FAMILIES[weight] }, style]}
    />
  );
}
