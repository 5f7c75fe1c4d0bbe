import { countCharacters, DEFAULT_TABLET_PORT } from '@outboard/protocol';
import { type ReactElement, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { Pill } from '@/components/ui/Pill';
import { StatusDot } from '@/components/ui/StatusDot';
import { Text } from '@/components/ui/Text';
import { type Tint, TINTS } from '@/components/ui/tints';
import { useIdentityStore, usePresenceStore, useSessionStore } from '@/hooks/appContext';
import type { TabletStatus } from '@/hooks/useHomeState';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { useAccent } from '@/theme/AccentProvider';

import { DevicesIllustration } from './DevicesIllustration';

const STATUS_TINTS: Record<TabletStatus, Tint> = {
  starting: 'neutral',
  advertising: 'success',
  offline: 'warning',
  'permission-denied': 'warning',
  failed: 'danger',
  'identity-unavailable': 'danger',
};

/** As a fraction of the card's width. */
const ILLUSTRATION_WIDTH_FRACTION = 0.43;

/** A longer name would break inside a word at the hero size. */
const MAX_HERO_NAME_LENGTH = 14;

function AccentWash(): ReactElement {
  const accent = useAccent();
  const gradientId = useId();
  return (
    <View className="absolute inset-0" aria-hidden>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1={0.3} y1={0.35} x2={1} y2={0.55}>
            <Stop offset={0} stopColor={accent.deep} stopOpacity={0} />
            <Stop offset={1} stopColor={accent.deep} stopOpacity={0.5} />
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

function TabletFacts(): ReactElement {
  const { t } = useTranslation('home');
  const interfaces = usePresenceStore((state) => state.interfaces);
  const port = usePresenceStore((state) => state.port);
  const { width, height } = useSessionStore((state) => state.screenSize);
  // The companion's "Connect by address" assumes the default port.
  const portSuffix = port === null || port === DEFAULT_TABLET_PORT ? '' : `:${port}`;
  return (
    <View className="mt-3 flex-row flex-wrap gap-2">
      {interfaces.map(({ type, address }) => (
        <Pill
          key={address}
          icon={type === 'wifi' ? 'wifi' : 'git-network-outline'}
          label={`${t(`network.${type}`)} · ${address}${portSuffix}`}
        />
      ))}
      <Pill icon="tablet-landscape-outline" label={`${width} × ${height}`} />
    </View>
  );
}

/** This tablet as computers see it: its status, name and address. */
export function TabletCard({ status }: { status: TabletStatus }): ReactElement {
  const { t } = useTranslation('home');
  const displayName = useIdentityStore((state) => state.displayName);
  const { isCompact, contentWidth } = useScreenLayout();
  const tint = STATUS_TINTS[status];
  const isNameLong = countCharacters(displayName) > MAX_HERO_NAME_LENGTH;
  const isActive = status === 'advertising' || status === 'starting';
  return (
    <View className="overflow-hidden rounded-sheet border border-subtle bg-surface">
      {isActive && <AccentWash />}
      <View className={`flex-row items-center gap-6 ${isCompact ? 'p-5' : 'px-8 py-9'}`}>
        <View className="flex-1 gap-2">
          <View className="flex-row items-center gap-2">
            <StatusDot tint={tint} />
            <Text variant="detail" font="semibold" tone={TINTS[tint].tone} className="flex-1">
              {t(`status.${status}`)}
            </Text>
          </View>
          <Text variant={isCompact || isNameLong ? 'title' : 'hero'}>{displayName}</Text>
          <Text tone="secondary" className={isCompact ? '' : 'max-w-[300px]'}>
            {isActive ? t('instruction') : t('notVisible')}
          </Text>
          <TabletFacts />
        </View>
        {!isCompact && (
          <DevicesIllustration
            width={contentWidth * ILLUSTRATION_WIDTH_FRACTION}
            isActive={isActive}
          />
        )}
      </View>
    </View>
  );
}
