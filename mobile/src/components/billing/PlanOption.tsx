import { clsx } from 'clsx';
import { View } from 'react-native';
import { formatPlan } from '../../format/formatPlan';
import type { Plan } from '../../platform/billing';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface PlanOptionProps {
  plan: Plan;
  saving: string | null;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function PlanOption({ plan, saving, isSelected, isDisabled, onPress }: PlanOptionProps) {
  const { name, billing } = formatPlan(plan);
  return (
    <Touchable
      role="radio"
      aria-label={[name, plan.displayPrice, billing, saving].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      className={clsx(
        'min-h-[76px] flex-row items-center gap-3 rounded-2xl border-2 px-4 py-3',
        isSelected ? 'border-link bg-accent-tint' : 'border-border bg-card',
      )}
    >
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isSelected ? 'link' : 'outline'}
      />
      {/* A long price or large text moves the price to a line of its own, instead of breaking it. */}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
        <View className="shrink grow basis-28 gap-0.5">
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text weight="bold" color="heading">
              {name}
            </Text>
            {saving ? <Badge label={saving} tone="primary" /> : null}
          </View>
          <Text variant="caption" color={isSelected ? 'body' : 'secondary'}>
            {billing}
          </Text>
        </View>
        <Text variant="heading" className="shrink">
          {plan.displayPrice}
        </Text>
      </View>
    </Touchable>
  );
}
