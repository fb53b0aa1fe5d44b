import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Icon, { type IconName } from '@/components/ui/Icon';
import { TAB_BAR_HEIGHT } from '@/constants/metrics';
import { FONTS, TYPE_SCALE } from '@/constants/typography';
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
  const chatsBadge = unread > 0 && {
    tabBarBadge: unread > 99 ? '99+' : unread,
    tabBarBadgeStyle: { fontFamily: FONTS.bold, backgroundColor: palette.filled, color: palette.onFilled },
    tabBarAccessibilityLabel: `Chats, ${unread} unread`,
  };
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: palette.accentText,
        tabBarInactiveTintColor: palette.idleTab,
        tabBarLabelPosition: 'below-icon',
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
            tabBarAccessibilityLabel: title,
            tabBarIcon: ({ color }) => <Icon name={icon} color={color} />,
            ...(name === 'chats' && chatsBadge),
          }}
        />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 0, elevation: 0 },
});
