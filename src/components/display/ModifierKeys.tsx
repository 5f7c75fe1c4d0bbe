import type { ModifierKey, OperatingSystem } from '@outboard/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useHasWidth } from '@/hooks/display/useHasWidth';

import { KeyCap } from './KeyCap';

/** The width in which a key has room for its symbol and its name. */
const FULL_LEGEND_MIN_WIDTH = 1000;

/** In the order, and with the names and symbols, of each system's keyboard. */
const MODIFIERS = {
  mac: [
    { key: 'shift', name: 'shift', symbol: '⇧' },
    { key: 'control', name: 'control', symbol: '⌃' },
    { key: 'alt', name: 'option', symbol: '⌥' },
    { key: 'meta', name: 'command', symbol: '⌘' },
  ],
  windows: [
    { key: 'shift', name: 'shift' },
    { key: 'control', name: 'ctrl' },
    { key: 'meta', name: 'win' },
    { key: 'alt', name: 'alt' },
  ],
  linux: [
    { key: 'shift', name: 'shift' },
    { key: 'control', name: 'ctrl' },
    { key: 'meta', name: 'super' },
    { key: 'alt', name: 'alt' },
  ],
} as const satisfies Record<OperatingSystem, { key: ModifierKey; name: string; symbol?: string }[]>;

interface ModifierKeysProps {
  os: OperatingSystem;
  heldModifiers: ModifierKey[];
  onToggle(key: ModifierKey): void;
}

export function ModifierKeys({ os, heldModifiers, onToggle }: ModifierKeysProps): ReactElement[] {
  const { t } = useTranslation('display');
  const hasFullLegend = useHasWidth(FULL_LEGEND_MIN_WIDTH);

  return MODIFIERS[os].map((modifier) => {
    const label = t(`keys.${modifier.name}`);
    const nameSuffix = hasFullLegend ? ` ${label}` : '';
    return (
      <KeyCap
        key={modifier.key}
        label={label}
        legend={'symbol' in modifier ? modifier.symbol + nameSuffix : label}
        isHeld={heldModifiers.includes(modifier.key)}
        onPress={() => onToggle(modifier.key)}
      />
    );
  });
}
