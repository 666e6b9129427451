import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from './IconButton';
import { Span, Text } from './Text';

interface TabHeaderProps {
  /** The line above the title. */
  subtitle: string;
  title: string;
  /** The title's last word, which is drawn in the link colour. */
  accent: string;
  actions?: ReactNode;
}

export function TabHeader({ subtitle, title, accent, actions }: TabHeaderProps) {
  return (
    <View className="px-5 pb-3 pt-2">
      <View className="min-h-11 flex-row items-center gap-2">
        <Text variant="lead" maxFontSizeMultiplier={1.3} className="flex-1">
          {subtitle}
        </Text>
        {actions}
      </View>
      <Text variant="display" role="heading" maxFontSizeMultiplier={1.2}>
        {title} <Span color="link">{accent}</Span>
      </Text>
    </View>
  );
}

interface HeaderProps {
  title?: string;
  actions?: ReactNode;
  /** Shows a close button instead of the back button. */
  isModal?: boolean;
  /** Defaults to going back one screen. */
  onBack?: () => void;
}

export function Header({ title, actions, isModal, onBack }: HeaderProps) {
  const navigation = useNavigation();
  return (
    <View className="flex-row items-center gap-2 px-5 pb-3 pt-2">
      <IconButton
        icon={isModal ? 'close' : 'chevron-back'}
        label={isModal ? 'Close' : 'Back'}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      <View className="flex-1">
        {title ? (
          <Text variant="heading" role="heading" maxFontSizeMultiplier={1.5} className="text-center">
            {title}
          </Text>
        ) : null}
      </View>
      <View className="min-w-11 flex-row gap-2">{actions}</View>
    </View>
  );
}
