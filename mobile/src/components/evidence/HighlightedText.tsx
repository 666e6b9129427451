import type { TextRange } from '@elsesaid/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { type Tone, useColors } from '../../theme/theme';
import { Span } from '../ui/Text';
import { splitByHighlights } from './splitByHighlights';

/** Goes inside a `Text`. */
export function HighlightedText({ text, highlights, tone }: { text: string; highlights: TextRange[]; tone: Tone }) {
  const highlightStyle = { backgroundColor: useColors()[`${tone}-tint`], borderRadius: 4 };
  return splitByHighlights(text, highlights).map((part, index) =>
    part.isHighlighted ? (
      <Span key={index} color={tone} style={highlightStyle}>
        {part.text}
      </Span>
    ) : (
      part.text
    ),
  );
}

export function QuoteBlock({ children }: { children: ReactNode }) {
  return <View className="border-l-[3px] border-border pl-3">{children}</View>;
}
