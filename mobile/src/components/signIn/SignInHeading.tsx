import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Span, Text } from '../ui/Text';

interface SignInHeadingProps {
  /** Ends with the space or line break that precedes `accent`. */
  title: string;
  accent: string;
  /** The sentence under the title. */
  children: ReactNode;
}

export function SignInHeading({ title, accent, children }: SignInHeadingProps) {
  return (
    <View className="gap-3">
      <Text variant="hero" role="heading">
        {title}
        <Span color="link">{accent}</Span>
      </Text>
      <Text variant="lead">{children}</Text>
    </View>
  );
}
