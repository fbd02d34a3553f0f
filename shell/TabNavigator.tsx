import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { enableScreens } from 'react-native-screens';

import { Icon } from '../components/Icon';
import { useLayout } from '../lib/layout';
import type { TabRoutes } from '../lib/routes';
import { COMMON_TEXT } from '../lib/text/common';
import { COLORS, FONT_FAMILIES, SPACING, TEXT_COLORS, TEXT_SIZES } from '../lib/theme';
import { CatalogueScreen } from '../screens/CatalogueScreen';
import { HistoryScreen } from '../screens/HistoryScreen';
import { HomeScreen } from '../screens/HomeScreen';

// The default on phones. Without it, a browser keeps inactive tabs in the keyboard's tab order.
if (Platform.OS === 'web') enableScreens();

const Tab = createBottomTabNavigator<TabRoutes>();

const TAB_ICONS = { Home: 'sparkles', History: 'time', Catalogue: 'book' } as const;
const TAB_BAR_HEIGHT_WITHOUT_LABEL = 44;

function getTabOptions(name: keyof TabRoutes): BottomTabNavigationOptions {
  const icon = TAB_ICONS[name];
  return {
    title: COMMON_TEXT.tabs[name],
    // The default label on iOS is English.
    tabBarAccessibilityLabel: COMMON_TEXT.tabs[name],
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? icon : `${icon}-outline`}
        size={24}
        color={focused ? 'coral' : 'muted'}
      />
    ),
  };
}

export function TabNavigator() {
  const { hasSideRail, fontScale } = useLayout();
  const insets = useSafeAreaInsets();
  // iOS keeps tab labels at one size and enlarges them on a long press.
  const labelHeight = TEXT_SIZES.xs.lineHeight * (Platform.OS === 'ios' ? 1 : fontScale);

  const positionOptions: BottomTabNavigationOptions = hasSideRail
    ? {
        tabBarPosition: 'left',
        tabBarVariant: 'material',
        tabBarActiveBackgroundColor: COLORS.coralSoft,
      }
    : {
        tabBarStyle: {
          // A browser reports a fontScale of 1 at any text size.
          height:
            Platform.OS === 'web'
              ? 'auto'
              : TAB_BAR_HEIGHT_WITHOUT_LABEL + labelHeight + insets.bottom,
          paddingTop: SPACING.xs,
        },
      };

  return (
    <Tab.Navigator
      screenOptions={{
        ...positionOptions,
        headerShown: false,
        tabBarActiveTintColor: TEXT_COLORS.coral,
        tabBarInactiveTintColor: TEXT_COLORS.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
      }}
    >
      <Tab.Screen name="Home" getComponent={() => HomeScreen} options={getTabOptions('Home')} />
      <Tab.Screen
        name="History"
        getComponent={() => HistoryScreen}
        options={getTabOptions('History')}
      />
      <Tab.Screen
        name="Catalogue"
        getComponent={() => CatalogueScreen}
        options={getTabOptions('Catalogue')}
      />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  label: { ...TEXT_SIZES.xs, fontFamily: FONT_FAMILIES.bold, fontWeight: 'normal' },
});
