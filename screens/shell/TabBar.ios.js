import { NativeTabs } from 'expo-router/native-tabs';
import { useTheme } from '../../contexts/theme';
import { TABS } from './tabs';

/** The system's own bar. Screens keep clear of it themselves, as they do on Android. */
export default function TabBar() {
  const { colors } = useTheme();
  return (
    <NativeTabs tintColor={colors.accent} disableTransparentOnScrollEdge>
      {TABS.map(({ name, title, symbol }) => (
        <NativeTabs.Trigger key={name} name={name} disableAutomaticContentInsets>
          <NativeTabs.Trigger.Label>{title}</NativeTabs.Trigger.Label>
          <NativeTabs.Trigger.Icon sf={symbol} />
        </NativeTabs.Trigger>
      ))}
    </NativeTabs>
  );
}
