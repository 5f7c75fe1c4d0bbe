import { STILL_FRAME_INTERVAL_MS } from '@outboard/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { STATS_SAMPLE_COUNT, type StatsSample } from '../../../src/control/api';

const STILL_SCREEN_FPS = 1_000 / STILL_FRAME_INTERVAL_MS;
/** The top of the delay scale, unless a value is higher. It keeps small changes looking small. */
const MIN_SCALE_MS = 50;
const CHART_HEIGHT = 40;
const NO_VALUE = '–';

/** Decorative: the figure beside it carries the value. The newest sample is at the right edge. */
function DelayChart({ delaysMs }: { delaysMs: number[] }): ReactElement {
  const scaleMs = Math.max(MIN_SCALE_MS, ...delaysMs);
  const lastX = STATS_SAMPLE_COUNT - 1;
  const firstX = STATS_SAMPLE_COUNT - delaysMs.length;
  const points = delaysMs
    .map((delayMs, index) => `${firstX + index},${CHART_HEIGHT * (1 - delayMs / scaleMs)}`)
    .join(' ');
  return (
    <svg
      viewBox={`0 0 ${lastX} ${CHART_HEIGHT}`}
      preserveAspectRatio="none"
      className="ml-auto h-10 min-w-40 max-w-[268px] flex-1 overflow-visible border-b border-divider"
      aria-hidden
    >
      <polygon
        points={`${firstX},${CHART_HEIGHT} ${points} ${lastX},${CHART_HEIGHT}`}
        className="fill-accent/15"
      />
      <polyline
        points={points}
        vectorEffect="non-scaling-stroke"
        strokeLinejoin="round"
        className="fill-none stroke-accent stroke-2"
      />
    </svg>
  );
}

export function StreamStats({ samples }: { samples: StatsSample[] }): ReactElement {
  const { t, i18n } = useTranslation();
  const { fps, delayMs, bitrateMbps }: Partial<StatsSample> = samples.at(-1) ?? {};

  function formatFigure(value: number | null | undefined, unit: string, digitCount = 0): string {
    if (typeof value !== 'number') return NO_VALUE;
    return `${value.toLocaleString(i18n.language, { minimumFractionDigits: digitCount, maximumFractionDigits: digitCount })} ${unit}`;
  }

  const isStill = fps !== undefined && Math.round(fps) === STILL_SCREEN_FPS;
  const figures = [
    [t('stats.frameRate'), isStill ? t('stats.still') : formatFigure(fps, 'fps')],
    [t('stats.delay'), formatFigure(delayMs, 'ms')],
    [t('stats.bitrate'), formatFigure(bitrateMbps, 'Mbps', 1)],
  ];

  return (
    <div className="flex flex-wrap items-end gap-x-8 gap-y-3 py-5">
      <dl className="flex gap-8">
        {figures.map(([label, value]) => (
          <div key={label} className="min-w-[72px]">
            <dt className="text-caption text-muted">{label}</dt>
            <dd className="whitespace-nowrap font-mono text-[18px] font-medium leading-7">
              {value}
            </dd>
          </div>
        ))}
      </dl>
      <DelayChart delaysMs={samples.flatMap((sample) => sample.delayMs ?? [])} />
    </div>
  );
}
