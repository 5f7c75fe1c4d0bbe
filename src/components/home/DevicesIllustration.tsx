import { type ReactElement, useId } from 'react';
import Svg, { Circle, ClipPath, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { useAccent } from '@/theme/AccentProvider';
import { type Accent, colors } from '@/theme/tokens';

const VIEW_WIDTH = 384;
const VIEW_HEIGHT = 164;
const COMPUTER_SCREEN = { x: 23, y: 9, width: 208, height: 134, rx: 4 };
const TABLET_SCREEN = { x: 255, y: 61, width: 120, height: 88, rx: 5 };
const BEZEL = { fill: '#050505', stroke: '#4a4a4a' };
const INACTIVE_COLORS: Accent = { base: '#3f3f46', light: '#52525b', deep: '#1f1f23' };

function AppWindow({
  x,
  y,
  width,
  opacity = 1,
}: {
  x: number;
  y: number;
  width: number;
  opacity?: number;
}): ReactElement {
  return (
    <G transform={`translate(${x} ${y})`} opacity={opacity}>
      <Rect width={width} height={60} rx={5} fill="#f4f7fb" />
      <Circle cx={8} cy={8} r={2} fill="#94a3b8" />
      <Circle cx={15} cy={8} r={2} fill="#cbd5e1" />
      {[0.8, 0.62, 0.38].map((fraction, index) => (
        <Rect
          key={fraction}
          x={8}
          y={20 + index * 10}
          width={width * fraction}
          height={4}
          rx={2}
          fill="#b6c2d6"
        />
      ))}
    </G>
  );
}

interface DevicesIllustrationProps {
  width: number;
  /** When false, the tablet is dark and has no signal. */
  isActive: boolean;
}

/** A window that crosses from a laptop to a tablet. */
export function DevicesIllustration({ width, isActive }: DevicesIllustrationProps): ReactElement {
  const accent = useAccent();
  const tabletColors = isActive ? accent : INACTIVE_COLORS;
  const id = useId();
  return (
    <Svg
      width={width}
      height={(width * VIEW_HEIGHT) / VIEW_WIDTH}
      viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
      aria-hidden
    >
      <Defs>
        <LinearGradient id={`${id}computer`} x1={0} y1={0} x2={1} y2={1}>
          <Stop offset={0} stopColor={accent.deep} />
          <Stop offset={1} stopColor={accent.base} stopOpacity={0.8} />
        </LinearGradient>
        <LinearGradient id={`${id}tablet`} x1={0} y1={0} x2={1} y2={1}>
          <Stop offset={0} stopColor={tabletColors.base} stopOpacity={0.75} />
          <Stop offset={1} stopColor={tabletColors.light} />
        </LinearGradient>
        <ClipPath id={`${id}computerClip`}>
          <Rect {...COMPUTER_SCREEN} />
        </ClipPath>
        <ClipPath id={`${id}tabletClip`}>
          <Rect {...TABLET_SCREEN} />
        </ClipPath>
      </Defs>

      <Rect x={17} y={3} width={220} height={146} rx={9} {...BEZEL} />
      <Path d="M1 151h240v2a7 7 0 0 1-7 7H8a7 7 0 0 1-7-7z" fill="#474747" />
      <Rect {...COMPUTER_SCREEN} fill={`url(#${id}computer)`} />
      <G clipPath={`url(#${id}computerClip)`}>
        <Path d="M23 123c50-24 90 6 140 4s50-8 68-12v28H23z" fill={colors.text} opacity={0.1} />
        <AppWindow x={39} y={25} width={96} opacity={0.45} />
        <AppWindow x={isActive ? 183 : 108} y={72} width={112} />
      </G>

      <Rect x={249} y={55} width={132} height={100} rx={11} {...BEZEL} />
      <Rect {...TABLET_SCREEN} fill={`url(#${id}tablet)`} />
      <G clipPath={`url(#${id}tabletClip)`}>
        <Path d="M255 112c40 0 70-40 120-12v49H255z" fill={colors.text} opacity={0.12} />
        {isActive && <AppWindow x={207} y={72} width={112} />}
      </G>

      {isActive && (
        <Path
          d="M293 79v16l4-3.6 2.8 6 2.8-1.3-2.8-5.9h5.4z"
          fill={colors.background}
          stroke={colors.text}
          strokeLinejoin="round"
        />
      )}
      <G fill="none" stroke={tabletColors.light} strokeWidth={3} strokeLinecap="round">
        <Path d="M298 28a24 24 0 0 1 34 0" opacity={0.5} />
        <Path d="M306 37a13 13 0 0 1 18 0" />
      </G>
      <Circle cx={315} cy={44} r={2.5} fill={tabletColors.light} />
    </Svg>
  );
}
