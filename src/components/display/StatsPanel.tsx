import type { Codec, Transport } from '@outboard/protocol';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { StatusDot } from '@/components/ui/StatusDot';
import { Text } from '@/components/ui/Text';
import type { Stream } from '@/domain/session/session';
import { useStatsStore } from '@/hooks/appContext';
import { useAccent } from '@/theme/AccentProvider';
import { colors } from '@/theme/tokens';

import { GlassPanel } from './GlassPanel';
import { Layer } from './Layer';
import { Sparkline } from './Sparkline';
import { StatsBadgeRow, StatsRow } from './StatsRow';

const CODEC_LABELS: Record<Codec, string> = { h264: 'H.264', h265: 'H.265' };
const TRANSPORT_LABELS: Record<Transport, string> = { rtp: 'RTP', tcp: 'TCP' };
/** At normal text size. */
const PANEL_WIDTH = 302;
/** Two frames at 60 fps. */
const MIN_DELAY_SCALE_MS = 33;
/** Shown during the first second, before there is a sample. */
const NO_VALUE = '–';

interface StatsPanelProps {
  stream: Stream;
  isStalled: boolean;
}

/** Subscribes to the stats store itself, so that a sample re-renders nothing else. */
export function StatsPanel({ stream, isStalled }: StatsPanelProps): ReactElement {
  const { t, i18n } = useTranslation('display');
  const { samples, isStill, bottleneck } = useStatsStore((stats) => stats);
  const { fontScale } = useWindowDimensions();
  const accent = useAccent();
  const decimalFormat = useMemo(
    () =>
      new Intl.NumberFormat(i18n.language, { minimumFractionDigits: 1, maximumFractionDigits: 1 }),
    [i18n.language],
  );
  const sample = samples.at(-1);

  return (
    <Layer className="items-end justify-end">
      <GlassPanel
        testID="stats-panel"
        className="max-w-full shrink rounded-[20px]"
        style={{ width: PANEL_WIDTH * Math.max(1, fontScale) }}
      >
        <ScrollView
          className="grow-0"
          keyboardShouldPersistTaps="always"
          contentContainerClassName="gap-1.5 p-4"
        >
          <View className="mb-1 flex-row flex-wrap items-center gap-1.5">
            <StatusDot tint={isStalled || bottleneck ? 'warning' : 'success'} />
            <Text variant="detail" font="mono" className="grow">
              {`${stream.width} × ${stream.height}`}
            </Text>
            <Badge label={CODEC_LABELS[stream.codec]} />
            <Badge label={TRANSPORT_LABELS[stream.transport]} />
          </View>

          {isStill && !isStalled ? (
            <StatsBadgeRow label={t('stats.frameRate')} value={t('stats.still')} />
          ) : (
            <StatsRow
              label={t('stats.frameRate')}
              value={formatInteger(sample?.fpsDecoded)}
              unit={t('units.fps')}
              isProminent
            />
          )}
          <Sparkline
            testID="fps-sparkline"
            values={samples.map(({ fpsDecoded }) => fpsDecoded)}
            minScale={stream.targetFps}
            color={colors.success}
          />
          <View className="h-0.5" />
          <StatsRow
            label={t('stats.e2eDelay')}
            value={formatInteger(sample?.e2eDelayMs)}
            unit={t('units.ms')}
            isProminent
          />
          <Sparkline
            testID="delay-sparkline"
            values={samples.map(({ e2eDelayMs }) => e2eDelayMs)}
            minScale={MIN_DELAY_SCALE_MS}
            color={accent.base}
          />
          <View className="h-1" />

          <StatsRow
            label={t('stats.receivedDecoded')}
            value={`${formatInteger(sample?.fpsIn)} / ${formatInteger(sample?.fpsDecoded)}`}
            unit={t('units.fps')}
          />
          <StatsRow
            label={t('stats.captureDelay')}
            value={formatInteger(sample?.captureDelayMs)}
            unit={t('units.ms')}
          />
          <StatsRow
            label={t('stats.bitrate')}
            value={sample ? decimalFormat.format(sample.bitrateMbps) : NO_VALUE}
            unit={t('units.mbps')}
          />
          <StatsRow label={t('stats.dropped')} value={formatInteger(sample?.dropped)} />

          {bottleneck && (
            <View className="mt-1.5 flex-row gap-2 rounded-control bg-warning/10 p-3">
              <Icon name="warning-outline" size={16} tone="warning" />
              <Text variant="caption" className="shrink">
                {t(`stats.bottleneck.${bottleneck}`)}
              </Text>
            </View>
          )}
        </ScrollView>
      </GlassPanel>
    </Layer>
  );
}

function formatInteger(value: number | undefined): string {
  return value === undefined ? NO_VALUE : String(Math.round(value));
}
