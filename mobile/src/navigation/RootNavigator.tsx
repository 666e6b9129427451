import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useContext, useMemo } from 'react';
import { PushSync } from '../components/account/PushSync';
import { SubscriptionSync } from '../components/billing/SubscriptionSync';
import { ActivitySync } from '../components/campaigns/ActivitySync';
import { LibrarySync } from '../components/library/LibrarySync';
import { useComparisonExpiry } from '../hooks/useComparisonExpiry';
import { AccountScreen } from '../screens/AccountScreen';
import { CampaignScreen } from '../screens/CampaignScreen';
import { CompareScreen } from '../screens/CompareScreen';
import { ComposeScreen } from '../screens/ComposeScreen';
import { DeleteAccountScreen } from '../screens/DeleteAccountScreen';
import { OutletsScreen } from '../screens/OutletsScreen';
import { PaywallScreen } from '../screens/PaywallScreen';
import { ResponsesScreen } from '../screens/ResponsesScreen';
import { SearchScreen } from '../screens/SearchScreen';
import { SignInCodeScreen } from '../screens/SignInCodeScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { StoryScreen } from '../screens/StoryScreen';
import { TopicsScreen } from '../screens/TopicsScreen';
import { useSessionStore } from '../store/sessionStore';
import { ColorSchemeContext, useColors } from '../theme/theme';
import { FONT_FAMILIES } from '../theme/typography';
import { navigationRef } from './navigationRef';
import type { StackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();
const STACK_OPTIONS = { headerShown: false, animation: 'slide_from_right' } as const;

function useNavigationTheme(): Theme {
  const colors = useColors();
  const isDark = useContext(ColorSchemeContext) === 'dark';
  return useMemo(() => {
    const { link, page, card, heading, border, danger } = colors;
    return {
      dark: isDark,
      colors: { primary: link, background: page, card, text: heading, border, notification: danger },
      fonts: { ...DefaultTheme.fonts, medium: { fontFamily: FONT_FAMILIES.medium, fontWeight: 'normal' } },
    };
  }, [colors, isDark]);
}

function SignedOutNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
    </Stack.Navigator>
  );
}

function SignedInNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Story" component={StoryScreen} />
      <Stack.Screen name="Compare" component={CompareScreen} />
      <Stack.Screen name="Search" component={SearchScreen} />
      <Stack.Screen name="Topics" component={TopicsScreen} />
      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="Outlets" component={OutletsScreen} />
      <Stack.Screen name="Campaign" component={CampaignScreen} />
      <Stack.Screen name="Compose" component={ComposeScreen} />
      <Stack.Screen name="Responses" component={ResponsesScreen} />
      <Stack.Screen
        name="Paywall"
        component={PaywallScreen}
        options={{ presentation: 'fullScreenModal', animation: 'slide_from_bottom' }}
      />
    </Stack.Navigator>
  );
}

/** Work that continues on every screen while a user is signed in. */
function SignedInTasks() {
  useComparisonExpiry();
  return (
    <>
      <SubscriptionSync />
      <LibrarySync />
      <ActivitySync />
    </>
  );
}

export function RootNavigator() {
  const userId = useSessionStore((state) => state.userId);
  return (
    <NavigationContainer key={userId} ref={navigationRef} theme={useNavigationTheme()}>
      {userId === null ? <SignedOutNavigator /> : <SignedInNavigator />}
      {userId !== null && <SignedInTasks />}
      <PushSync />
    </NavigationContainer>
  );
}
