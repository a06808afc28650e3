import type { IconName } from '@/components/ui/Icon';

export interface TabDefinition {
  routeName: string;
  label: string;
  icon: IconName;
  activeIcon: IconName;
}

export const TABS: TabDefinition[] = [
  { routeName: 'index', label: 'Home', icon: 'home-outline', activeIcon: 'home' },
  { routeName: 'history', label: 'History', icon: 'calendar-outline', activeIcon: 'calendar' },
  {
    routeName: 'insights',
    label: 'Insights',
    icon: 'stats-chart-outline',
    activeIcon: 'stats-chart',
  },
  { routeName: 'settings', label: 'Settings', icon: 'settings-outline', activeIcon: 'settings' },
];
