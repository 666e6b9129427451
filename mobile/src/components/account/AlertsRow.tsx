import { Switch } from 'react-native';
import { useAlertSetting } from '../../hooks/useAlertSetting';
import { useColors } from '../../theme/theme';
import { SettingsRow } from './SettingsRow';

const ROW_PROPS = { icon: 'notifications-outline', label: 'Alerts' } as const;

export function AlertsRow() {
  const { isDenied, isEnabled, setEnabled, enableInSettings } = useAlertSetting();
  const colors = useColors();
  const switchColors = {
    trackColor: { false: colors.outline, true: colors.primary },
    thumbColor: colors['on-primary'],
    // React Native Web reads this one while the switch is on.
    activeThumbColor: colors['on-primary'],
  };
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
  // The switch is the control that a screen reader finds; the row only enlarges its touch target.
  return (
    <SettingsRow
      {...ROW_PROPS}
      role="none"
      aria-label={undefined}
      accessible={false}
      tabIndex={-1}
      onPress={() => void setEnabled(!isEnabled)}
      trailing={
        <Switch
          aria-label={ROW_PROPS.label}
          accessibilityHint="Stories on topics you follow, and responses to your campaigns"
          value={isEnabled}
          onValueChange={setEnabled}
          {...switchColors}
        />
      }
    />
  );
}
