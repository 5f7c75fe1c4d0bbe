import type { ReactElement } from 'react';
import Svg, { Line, Polygon, Polyline } from 'react-native-svg';

import { STATS_SAMPLE_COUNT } from '@/domain/stats/stats';
import { colors } from '@/theme/tokens';

const WIDTH = 268;
const HEIGHT = 34;
const STROKE_WIDTH = 2;
const SAMPLE_SPACING = WIDTH / (STATS_SAMPLE_COUNT - 1);

interface SparklineProps {
  /** Oldest first. The newest is drawn at the right edge. */
  values: number[];
  /** The top of the scale, unless a value is higher. It keeps small changes looking small. */
  minScale: number;
  color: string;
  testID: string;
}

/** Decorative: the figure above it carries the value. */
export function Sparkline({ values, minScale, color, testID }: SparklineProps): ReactElement {
  const scale = Math.max(minScale, ...values);
  const startX = WIDTH - (values.length - 1) * SAMPLE_SPACING;
  const points = values
    .map((value, index) => {
      const y = STROKE_WIDTH / 2 + (1 - value / scale) * (HEIGHT - STROKE_WIDTH);
      return `${startX + index * SAMPLE_SPACING},${y}`;
    })
    .join(' ');

  return (
    <Svg
      width="100%"
      height={HEIGHT}
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      preserveAspectRatio="none"
      testID={testID}
      aria-hidden
    >
      <Line x1={0} y1={HEIGHT} x2={WIDTH} y2={HEIGHT} stroke={colors.divider} strokeWidth={2} />
      {values.length > 1 && (
        <>
          <Polygon
            points={`${startX},${HEIGHT} ${points} ${WIDTH},${HEIGHT}`}
            fill={color}
            fillOpacity={0.15}
          />
          <Polyline
            points={points}
            fill="none"
            stroke={color}
            strokeWidth={STROKE_WIDTH}
            strokeLinejoin="round"
          />
        </>
      )}
    </Svg>
  );
}
