import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { LucideIcon } from 'lucide-react-native';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import FileText from 'lucide-react-native/icons/file-text';
import Settings from 'lucide-react-native/icons/settings';
import type { ComponentType, ReactElement } from 'react';
import { AuditionListScreen } from '../features/auditions/AuditionListScreen';
import { ScriptListScreen } from '../features/scripts/ScriptListScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { TYPOGRAPHY, useTheme } from '../ui/theme';
import type { TabParamList } from './routes';
import { DEFAULT_STACK_OPTIONS } from './stack-options';

const Tab = createBottomTabNavigator<TabParamList>();
const Stack = createNativeStackNavigator();

/** The tab navigator draws its header in JavaScript, so each tab wraps its screen in a native stack. */
function TabStack({ title, component }: { title: string; component: ComponentType }): ReactElement {
  const { fontSize, fontWeight } = TYPOGRAPHY.title;

  return (
    <Stack.Navigator screenOptions={DEFAULT_STACK_OPTIONS}>
      <Stack.Screen name={title} component={component} options={{ headerTitleStyle: { fontSize, fontWeight } }} />
    </Stack.Navigator>
  );
}

function createTabOptions(title: string, Icon: LucideIcon): BottomTabNavigationOptions {
  return { title, tabBarAccessibilityLabel: title, tabBarIcon: ({ color }) => <Icon color={color} /> };
}

export function TabNavigator(): ReactElement {
  const { colors } = useTheme();

  return (
    <Tab.Navigator screenOptions={{ headerShown: false, tabBarInactiveTintColor: colors.mutedText }}>
      <Tab.Screen name="ScriptsTab" options={createTabOptions('Scripts', FileText)}>
        {() => <TabStack title="Scripts" component={ScriptListScreen} />}
      </Tab.Screen>
      <Tab.Screen name="AuditionsTab" options={createTabOptions('Auditions', Clapperboard)}>
        {() => <TabStack title="Auditions" component={AuditionListScreen} />}
      </Tab.Screen>
      <Tab.Screen name="SettingsTab" options={createTabOptions('Settings', Settings)}>
        {() => <TabStack title="Settings" component={SettingsScreen} />}
      </Tab.Screen>
    </Tab.Navigator>
  );
}
