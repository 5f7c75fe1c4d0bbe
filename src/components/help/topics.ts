import type { IconName } from '@/components/ui/Icon';
import type { en } from '@/i18n/locales/en';

export interface Topic {
  name: keyof typeof en.help.topics;
  icon: IconName;
}

export const TROUBLESHOOTING_TOPICS: Topic[] = [
  { name: 'firewall', icon: 'shield-outline' },
  { name: 'guestNetwork', icon: 'people-outline' },
  { name: 'vpn', icon: 'globe-outline' },
  { name: 'notListed', icon: 'search-outline' },
  { name: 'weakConnection', icon: 'cellular-outline' },
  { name: 'noTouch', icon: 'hand-left-outline' },
];

export const FEATURE_TOPICS: Topic[] = [
  { name: 'modes', icon: 'copy-outline' },
  { name: 'startFromTablet', icon: 'play-circle-outline' },
  { name: 'rotation', icon: 'sync-outline' },
  { name: 'directTouch', icon: 'pencil-outline' },
  { name: 'momentum', icon: 'swap-vertical-outline' },
  { name: 'keyboard', icon: 'keypad-outline' },
  { name: 'viewOnly', icon: 'eye-outline' },
  { name: 'severalTablets', icon: 'albums-outline' },
  { name: 'appearance', icon: 'color-palette-outline' },
];
