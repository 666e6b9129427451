import { useState } from 'react';
import { View } from 'react-native';
import { setAppearancePreference, useAppearanceStore } from '../../store/appearanceStore';
import { IconDisc } from '../ui/IconDisc';
import { OptionRow } from '../ui/OptionRow';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { SettingsRow } from './SettingsRow';

const OPTIONS = [
  { value: 'system', label: 'System', icon: 'phone-portrait-outline' },
  { value: 'light', label: 'Light', icon: 'sunny-outline' },
  { value: 'dark', label: 'Dark', icon: 'moon-outline' },
] as const;

export function AppearanceRow() {
  const preference = useAppearanceStore((state) => state.preference);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <SettingsRow
        icon="moon-outline"
        label="Appearance"
        value={OPTIONS.find(({ value }) => value === preference)?.label}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet label="Appearance" isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)}>
        <Text variant="subtitle" role="heading">
          Appearance
        </Text>
        <View role="radiogroup" className="gap-1">
          {OPTIONS.map(({ value, label, icon }) => (
            <OptionRow
              key={value}
              label={label}
              leading={<IconDisc icon={icon} size={36} />}
              isSelected={value === preference}
              onPress={() => {
                setAppearancePreference(value);
                setIsSheetVisible(false);
              }}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
