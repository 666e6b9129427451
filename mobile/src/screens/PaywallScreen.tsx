import type { PlanId } from '@elsesaid/domain';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { CheckoutBanner } from '../components/billing/CheckoutBanner';
import { CheckoutButton } from '../components/billing/CheckoutButton';
import { PlanList } from '../components/billing/PlanList';
import { ProBenefits } from '../components/billing/ProBenefits';
import { Header } from '../components/ui/Header';
import { Screen, ScreenScrollView } from '../components/ui/Screen';
import { Span, Text } from '../components/ui/Text';
import { TextButton } from '../components/ui/TextButton';
import { formatPlan } from '../format/formatPlan';
import { PLANS_QUERY } from '../hooks/subscriptionQueries';
import { useCheckout } from '../hooks/useCheckout';
import { useHasProAccess } from '../hooks/useCurrentUser';
import type { ScreenProps } from '../navigation/routes';
import { getSiteUrl, openLink } from '../platform/openLink';
import { showToast } from '../store/toastStore';

export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>) {
  const plansQuery = useQuery(PLANS_QUERY);
  const checkout = useCheckout();
  const [selectedId, setSelectedId] = useState<PlanId | null>(null);
  const plan = plansQuery.data?.find(({ id }) => id === selectedId) ?? plansQuery.data?.[0];

  // Access can also arrive from outside this screen, as when a pending purchase is approved.
  const hasProAccess = useHasProAccess();
  const [hadProAccess] = useState(hasProAccess);
  const isSubscribed = checkout.status === 'subscribed' || (hasProAccess && !hadProAccess);
  useEffect(() => {
    if (!isSubscribed) return;
    navigation.goBack();
    showToast({ message: 'Welcome to Elsesaid Pro' });
  }, [isSubscribed, navigation]);

  return (
    <Screen>
      <Header isModal />
      <ScreenScrollView>
        <View className="gap-1">
          <Text variant="overline" color="link">
            Elsesaid Pro
          </Text>
          <Text variant="display" role="heading">
            Read what{'\n'}else was <Span color="link">said</Span>
          </Text>
        </View>
        <View className="py-1.5">
          <ProBenefits />
        </View>
        <PlanList
          plansQuery={plansQuery}
          selectedId={plan?.id}
          isDisabled={checkout.isPlanLocked}
          onSelect={setSelectedId}
        />
        <CheckoutBanner status={checkout.status} />
        <CheckoutButton
          checkout={checkout}
          plan={plan}
          onReloadPlans={plansQuery.isError ? () => void plansQuery.refetch() : undefined}
        />
        <View>
          <Text variant="caption" className="text-center">
            {plan ? `${formatPlan(plan).terms} ` : ''}The feed and Action stay free.
          </Text>
          <View className="flex-row flex-wrap justify-center gap-x-7">
            <TextButton label="Restore" disabled={checkout.isBusy} onPress={checkout.restore} />
            <TextButton
              label="Terms"
              role="link"
              className="justify-center"
              onPress={() => openLink(getSiteUrl('/terms'))}
            />
            <TextButton label="Privacy" role="link" onPress={() => openLink(getSiteUrl('/privacy'))} />
          </View>
        </View>
      </ScreenScrollView>
    </Screen>
  );
}
