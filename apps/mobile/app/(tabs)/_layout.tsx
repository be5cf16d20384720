import { BottomTabBar, Tabs } from 'expo-router/js-tabs';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { Icon } from '@/components/ui/Icon';
import { colors, fonts, textVariants } from '@/theme';

const TAB_BAR_HEIGHT = 56;

const TABS = [
  { route: 'index', title: 'Tests', icon: 'water' },
  { route: 'zones', title: 'Zones', icon: 'speedometer' },
  { route: 'progress', title: 'Progress', icon: 'stats-chart' },
  { route: 'settings', title: 'Settings', icon: 'settings' },
] as const;

export default function TabsLayout() {
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      tabBar={(props) => (
        <View>
          <BottomTabBar {...props} />
          <DoubleTapGuard />
        </View>
      )}
      screenOptions={{
        headerShown: false,
        freezeOnBlur: true,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.muted,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { fontFamily: fonts.semibold, fontSize: textVariants.label.fontSize },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, backgroundColor: colors.background },
      }}
    >
      {TABS.map(({ route, title, icon }) => (
        <Tabs.Screen
          key={route}
          name={route}
          options={{
            title,
            tabBarAccessibilityLabel: title,
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                size={22}
                color={focused ? 'accent' : 'muted'}
              />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
