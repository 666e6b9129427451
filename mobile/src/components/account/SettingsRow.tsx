import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { Icon, type IconName } from '../ui/Icon';
import { IconDisc } from '../ui/IconDisc';
import { Text } from '../ui/Text';
import { Touchable, type TouchableProps } from '../ui/Touchable';

interface SettingsRowProps extends TouchableProps {
  icon: IconName;
  label: string;
  /** The current setting, shown after the label. */
  value?: string;
  valueColor?: 'secondary' | 'link';
  isDestructive?: boolean;
  /** Defaults to a chevron; null shows nothing. */
  trailing?: ReactNode;
}

export function SettingsRow(props: SettingsRowProps) {
  const { icon, label, value, valueColor = 'secondary', isDestructive, trailing, ...touchableProps } = props;
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      aria-label={value ? `${label}, ${value}` : label}
      {...touchableProps}
      className="min-h-14 flex-row items-center gap-3 py-2"
    >
      {!isLargeText && <IconDisc icon={icon} size={36} tone={isDestructive ? 'danger' : 'accent'} />}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text weight="medium" color={isDestructive ? 'danger' : 'heading'} className="shrink">
          {label}
        </Text>
        {value ? (
          <Text
            variant="caption"
            weight={valueColor === 'link' ? 'bold' : 'regular'}
            color={valueColor}
            className="shrink"
          >
            {value}
          </Text>
        ) : null}
      </View>
      {trailing === undefined ? <Icon name="chevron-forward" size={18} color="secondary" /> : trailing}
    </Touchable>
  );
}
