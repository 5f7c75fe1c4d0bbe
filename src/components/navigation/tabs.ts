import type { IconName } from '@/components/ui/Icon';

/** `name` is the route's file name in app/(tabs). */
export const TABS = [
  { name: 'index', icon: 'home-outline', selectedIcon: 'home' },
  { name: 'settings', icon: 'settings-outline', selectedIcon: 'settings' },
  { name: 'help', icon: 'help-circle-outline', selectedIcon: 'help-circle' },
] as const satisfies readonly { name: string; icon: IconName; selectedIcon: IconName }[];

export interface TabListProps {
  selectedName: string | undefined;
  onSelect(name: string): void;
}
