import { Tabs } from 'expo-router/js-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Icon from '../../components/Icon';
import { TAB_BAR_HEIGHT } from '../../constants/layout';
import { TYPE } from '../../constants/typography';
import { useTheme } from '../../contexts/theme';
import { TABS } from './tabs';

/** Android and browsers: a borderless bar that floats over the content. */
export default function TabBar() {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const screenOptions = {
    headerShown: false,
    tabBarHideOnKeyboard: true,
    tabBarAllowFontScaling: false,
    tabBarLabelPosition: 'below-icon',
    tabBarActiveTintColor: colors.accent,
    tabBarInactiveTintColor: colors.muted,
    tabBarLabelStyle: TYPE.badge,
    tabBarStyle: {
      position: 'absolute',
      height: TAB_BAR_HEIGHT + bottom,
      paddingTop: 2,
      borderTopWidth: 0,
      elevation: 0,
      backgroundColor: `${colors.card}F7`,
    },
  };

  return (
    <Tabs screenOptions={screenOptions}>
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarAccessibilityLabel: title,
            tabBarIcon: ({ color, focused }) => (
              <Icon name={focused ? icon : `${icon}-outline`} size={24} color={color} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
