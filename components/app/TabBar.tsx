import type { Tabs } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { SPACE, themedStyles } from '@/components/ui/theme';

type Props = Parameters<NonNullable<ComponentProps<typeof Tabs>['tabBar']>>[0];

const TABS: { route: string; label: string; icon: IconName; selectedIcon: IconName }[] = [
  { route: 'index', label: 'Home', icon: 'home-outline', selectedIcon: 'home' },
  { route: 'round', label: 'Round', icon: 'golf-outline', selectedIcon: 'golf' },
  { route: 'stats', label: 'Stats', icon: 'stats-chart-outline', selectedIcon: 'stats-chart' },
  { route: 'settings', label: 'Settings', icon: 'settings-outline', selectedIcon: 'settings' },
];

export function TabBar({ state, navigation, insets }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ route, label, icon, selectedIcon }) => {
        const isSelected = state.routes[state.index].name === route;
        const tone = isSelected ? 'accent' : 'secondary';
        return (
          <Tappable
            key={route}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(route)}
            style={styles.tab}
          >
            <Icon name={isSelected ? selectedIcon : icon} size={24} tone={tone} />
            <Text variant="hint" tone={tone} maxFontSizeMultiplier={1.3} style={styles.label}>
              {label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: palette.border,
    backgroundColor: palette.bar,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: SPACE.small },
  label: { fontSize: 12, fontWeight: '600' },
}));
