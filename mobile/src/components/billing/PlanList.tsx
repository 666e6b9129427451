import type { PlanId } from '@elsesaid/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { View } from 'react-native';
import { formatYearlySaving } from '../../format/formatPlan';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Plan } from '../../platform/billing';
import { IconDisc } from '../ui/IconDisc';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';
import { PlanOption } from './PlanOption';

// As high as two plans, so that nothing moves when they arrive.
const PLACEHOLDER_CLASS_NAME = 'min-h-[164px] items-center justify-center gap-1 rounded-2xl border-2 border-border p-4';
const ERROR_TITLE = 'Couldn’t load the plans';

function PlansError() {
  useAnnouncement(ERROR_TITLE);
  return (
    <View className={`${PLACEHOLDER_CLASS_NAME} border-dashed`}>
      <IconDisc icon="cloud-offline-outline" tone="warning" />
      <Text variant="label" className="mt-2 text-center">
        {ERROR_TITLE}
      </Text>
      <Text variant="caption" className="text-center">
        The store isn’t answering. Check your connection and that you’re signed in to it.
      </Text>
    </View>
  );
}

interface PlanListProps {
  plansQuery: UseQueryResult<Plan[]>;
  selectedId: PlanId | undefined;
  isDisabled: boolean;
  onSelect: (planId: PlanId) => void;
}

export function PlanList({ plansQuery: { data: plans, isError }, selectedId, isDisabled, onSelect }: PlanListProps) {
  if (!plans && isError) return <PlansError />;
  if (!plans) {
    return (
      <View className={`${PLACEHOLDER_CLASS_NAME} bg-card`}>
        <Spinner label="Loading plans" />
        <Text variant="caption" className="mt-2 text-center">
          Getting prices from the store…
        </Text>
      </View>
    );
  }
  return (
    <View role="radiogroup" aria-label="Plan" className="gap-3">
      {plans.map((plan) => (
        <PlanOption
          key={plan.id}
          plan={plan}
          saving={plan.id === 'yearly' ? formatYearlySaving(plans) : null}
          isSelected={plan.id === selectedId}
          isDisabled={isDisabled}
          onPress={() => onSelect(plan.id)}
        />
      ))}
    </View>
  );
}
