import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import TabIcon from '@/components/root/TabIcon';
import type { IconName } from '@/components/ui/Icon';
import { TAB_BAR_HEIGHT } from '@/constants/metrics';
import { TYPE_SCALE } from '@/constants/typography';
import { useUnreadTotal } from '@/hooks/use-chats';
import { usePalette } from '@/hooks/use-palette';

const TABS: { name: string; title: string; icon: IconName }[] = [
  { name: 'index', title: 'Home', icon: 'home' },
  { name: 'browse', title: 'Browse', icon: 'magnify' },
  { name: 'library', title: 'Library', icon: 'bookmark-multiple' },
  { name: 'reels', title: 'Reels', icon: 'play-box-multiple' },
  { name: 'chats', title: 'Chats', icon: 'chat' },
];

export default function MainTabs(): ReactNode {
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  const unread = useUnreadTotal();
  const countOf = (name: string): number => (name === 'chats' ? unread : 0);
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: palette.accentText,
        tabBarInactiveTintColor: palette.idleTab,
        tabBarLabelPosition: 'below-icon',
        // Five labels share the width, so larger ones would only be cut short.
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: TYPE_SCALE.caption,
        tabBarStyle: [styles.bar, { height: TAB_BAR_HEIGHT + bottom, backgroundColor: palette.tabBar }],
      }}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarAccessibilityLabel: countOf(name) > 0 ? `${title}, ${unread} unread` : title,
            tabBarIcon: ({ color }) => <TabIcon icon={icon} color={color} count={countOf(name)} />,
          }}
        />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 0, elevation: 0 },
});
