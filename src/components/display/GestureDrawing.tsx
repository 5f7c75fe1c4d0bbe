import type { Point } from '@outboard/protocol';
import type { ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useAccent } from '@/theme/AccentProvider';
import { colors } from '@/theme/tokens';

const WIDTH = 96;
const HEIGHT = 56;

interface Drawing {
  fingers: Point[];
  /** `ripple` marks a tap, `hold` a long press. */
  ring?: 'ripple' | 'hold';
  /** An SVG path of arrows and edges. */
  path?: string;
}

const DRAWINGS = {
  move: { fingers: [{ x: 26, y: 36 }], path: 'M42 35 C56 35 58 20 76 18 M70 13 L76 18 L71 24' },
  click: { fingers: [{ x: 48, y: 28 }], ring: 'ripple' },
  rightClick: {
    fingers: [
      { x: 30, y: 31 },
      { x: 66, y: 25 },
    ],
    ring: 'ripple',
  },
  scroll: {
    fingers: [
      { x: 26, y: 30 },
      { x: 49, y: 26 },
    ],
    path: 'M74 10 V46 M69 15 L74 10 L79 15 M69 41 L74 46 L79 41',
  },
  drag: { fingers: [{ x: 30, y: 28 }], ring: 'hold', path: 'M53 28 H82 M77 23 L82 28 L77 33' },
  toolbar: {
    fingers: [{ x: 48, y: 17 }],
    path: 'M12 22 V14 Q12 4 22 4 H74 Q84 4 84 14 V22 M48 32 V52 M43 47 L48 52 L53 47',
  },
} satisfies Record<string, Drawing>;

export type GestureName = keyof typeof DRAWINGS;
export const GESTURE_NAMES = Object.keys(DRAWINGS) as GestureName[];

/** Decorative: the text beside it describes the gesture. */
export function GestureDrawing({ name }: { name: GestureName }): ReactElement {
  const accent = useAccent();
  const { fingers, ring, path }: Drawing = DRAWINGS[name];
  return (
    <Svg width={WIDTH} height={HEIGHT} fill="none" strokeLinecap="round" aria-hidden>
      {path && <Path d={path} stroke={colors.textMuted} strokeWidth={2} strokeLinejoin="round" />}
      {fingers.map(({ x, y }) => (
        <G key={x}>
          {ring === 'ripple' && <Circle cx={x} cy={y} r={16} fill={accent.base} opacity={0.22} />}
          {ring === 'hold' && (
            <Circle
              cx={x}
              cy={y}
              r={15}
              stroke={accent.base}
              strokeWidth={2}
              strokeDasharray="70 25"
            />
          )}
          <Circle cx={x} cy={y} r={9} fill={accent.light} />
        </G>
      ))}
    </Svg>
  );
}
