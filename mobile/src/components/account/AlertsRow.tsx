import { Switch, View } from 'react-native';
import { useAlertSetting } from '../../hooks/useAlertSetting';
import { useColors } from '../../theme/theme';
import { SettingsRow } from './SettingsRow';

const ROW_PROPS = { icon: 'notifications-outline', label: 'Alerts' } as const;

export function AlertsRow() {
  const { isDenied, isEnabled, setEnabled, enableInSettings } = useAlertSetting();
  const colors = useColors();
  if (isDenied) {
    return (
      <SettingsRow
        {...ROW_PROPS}
        value="Enable in Settings"
        valueColor="link"
        trailing={null}
        onPress={enableInSettings}
      />
    );
  }
  return (
    <SettingsRow
      {...ROW_PROPS}
      role="switch"
      aria-checked={isEnabled}
      accessibilityHint="Stories on topics you follow, and responses to your campaigns"
      onPress={() => void setEnabled(!isEnabled)}
      // The whole row is the control, so the switch only shows its state.
      trailing={
        <View aria-hidden className="pointer-events-none">
          <Switch
            value={isEnabled}
            thumbColor={colors['on-primary']}
            trackColor={{ false: colors.outline, true: colors.success }}
          />
        </View>
      }
    />
  );
}
