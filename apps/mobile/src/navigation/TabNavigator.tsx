import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { LucideIcon } from 'lucide-react-native';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import FileText from 'lucide-react-native/icons/file-text';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AccountScreen } from '../screens/account/AccountScreen';
import { DocumentsScreen } from '../screens/documents/DocumentsScreen';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { TranslateScreen } from '../screens/translate/TranslateScreen';
import { iconSize, typography, useTheme } from '../theme';
import { getStackOptions } from './navigationTheme';
import type { TabParamList } from './types';

const TAB_BAR_HEIGHT = 54;

const Tab = createBottomTabNavigator<TabParamList>();
const Stack = createNativeStackNavigator<{ TabContent: undefined }>();

function getTabOptions(label: string, Icon: LucideIcon): BottomTabNavigationOptions {
  return {
    tabBarAccessibilityLabel: `${label} tab`,
    tabBarIcon: ({ color }) => <Icon size={iconSize.tab} color={color} />,
  };
}

export function TabNavigator({ accountFooter }: { accountFooter: ReactNode }) {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: theme.colors.secondaryText,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { ...typography.badge, fontWeight: '500' },
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      <Tab.Screen name="Translate" options={getTabOptions('Translate', Languages)}>
        {() => <TabStack title="Tutti" screen={<TranslateScreen />} />}
      </Tab.Screen>
      <Tab.Screen name="Documents" options={getTabOptions('Documents', FileText)}>
        {() => <TabStack title="Documents" screen={<DocumentsScreen />} />}
      </Tab.Screen>
      <Tab.Screen name="History" options={getTabOptions('History', History)}>
        {() => <TabStack title="History" screen={<HistoryScreen />} />}
      </Tab.Screen>
      <Tab.Screen name="Account" options={getTabOptions('Account', CircleUserRound)}>
        {() => <TabStack title="Account" screen={<AccountScreen footer={accountFooter} />} />}
      </Tab.Screen>
    </Tab.Navigator>
  );
}

/** A stack of one screen, which gives a tab the platform's own header. */
function TabStack({ title, screen }: { title: string; screen: ReactNode }) {
  return (
    <Stack.Navigator screenOptions={getStackOptions(useTheme())}>
      <Stack.Screen name="TabContent" options={{ title }}>
        {() => screen}
      </Stack.Screen>
    </Stack.Navigator>
  );
}
