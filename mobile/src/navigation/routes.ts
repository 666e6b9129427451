import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type CompareSection = 'outlets' | 'missingContext' | 'figures';

export type TabParamList = {
  Feed: undefined;
  Saved: undefined;
  Action: { segment?: 'active' | 'closed' | 'activity' } | undefined;
};

export type StackParamList = {
  SignIn: undefined;
  SignInCode: { email: string; sentAt: number };
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Story: { storyId: string };
  Compare: { storyId: string; section?: CompareSection };
  Search: { query?: string } | undefined;
  Topics: undefined;
  Account: undefined;
  DeleteAccount: undefined;
  Outlets: undefined;
  Paywall: undefined;
  Campaign: { campaignId: string };
  Compose: { campaignId: string };
  Responses: { campaignId?: string } | undefined;
};

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<StackParamList, Name>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  ScreenProps<'Tabs'>
>;
