import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/ui/Icon';
import { ActionScreen } from '../screens/ActionScreen';
import { FeedScreen } from '../screens/FeedScreen';
import { SavedScreen } from '../screens/SavedScreen';
import { useColors } from '../theme/theme';
import { FONT_FAMILIES } from '../theme/typography';
import type { TabParamList } from './routes';
import { usePendingLink } from './usePendingLink';

const TAB_BAR_CONTENT_HEIGHT = 58;
const TAB_ICONS = { Feed: 'newspaper', Saved: 'bookmark', Action: 'megaphone' } as const;

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  usePendingLink();
  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarActiveTintColor: colors.link,
        tabBarInactiveTintColor: colors.secondary,
        tabBarStyle: { height: TAB_BAR_CONTENT_HEIGHT + insets.bottom, paddingTop: 4, elevation: 0 },
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { fontFamily: FONT_FAMILIES.bold, fontSize: 11, lineHeight: 14 },
        tabBarAllowFontScaling: false,
        tabBarAccessibilityLabel: route.name,
        tabBarIcon: ({ focused }) => (
          <Icon
            name={focused ? TAB_ICONS[route.name] : `${TAB_ICONS[route.name]}-outline`}
            size={24}
            color={focused ? 'link' : 'secondary'}
          />
        ),
      })}
    >
      <Tab.Screen name="Feed" component={FeedScreen} />
      <Tab.Screen name="Saved" component={SavedScreen} />
      <Tab.Screen name="Action" component={ActionScreen} />
    </Tab.Navigator>
  );
}
