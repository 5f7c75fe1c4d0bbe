import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop, Text } from 'react-native-svg';

import type { VideoSurfaceProps } from '@/providers/services';
import { fontFamilies } from '@/theme/tokens';

const LINE_WIDTHS = [700, 650, 680, 440];
const BAR_HEIGHTS = [64, 92, 80, 124, 148, 136, 184, 210];

/** Stands in for the video: a desktop with one document open. */
export function SamplePicture({ style }: VideoSurfaceProps): ReactElement {
  return (
    <View style={style}>
      <Svg width="100%" height="100%" viewBox="0 0 1180 820" preserveAspectRatio="xMinYMid slice">
        <Defs>
          <LinearGradient id="wallpaper" x1={0} y1={0} x2={1} y2={1}>
            <Stop offset={0} stopColor="#0c2a4d" />
            <Stop offset={0.6} stopColor="#0369a1" />
            <Stop offset={1} stopColor="#22d3ee" />
          </LinearGradient>
        </Defs>
        <Rect width={1180} height={820} fill="url(#wallpaper)" />
        <Path
          d="M0 640c260-140 480 80 760 20s320-200 420-220v380H0z"
          fill="#ffffff"
          opacity={0.06}
        />
        <G transform="translate(70 136)">
          <Rect y={10} width={820} height={600} rx={14} fill="#000000" opacity={0.18} />
          <Rect width={820} height={600} rx={14} fill="#f7f8fa" />
          {['#ff5f57', '#febc2e', '#28c840'].map((color, index) => (
            <Circle key={color} cx={24 + index * 20} cy={22} r={6} fill={color} />
          ))}
          <Text x={56} y={104} fontFamily={fontFamilies.bold} fontSize={32} fill="#0f172a">
            Quarterly plan
          </Text>
          {LINE_WIDTHS.map((width, index) => (
            <Rect
              key={width}
              x={56}
              y={136 + index * 32}
              width={width}
              height={11}
              rx={5.5}
              fill="#cbd5e1"
            />
          ))}
          <Rect x={56} y={284} width={708} height={272} rx={12} fill="#e9eef5" />
          {BAR_HEIGHTS.map((height, index) => (
            <Rect
              key={height}
              x={92 + index * 83}
              y={528 - height}
              width={54}
              height={height}
              rx={8}
              fill="#0ea5e9"
              opacity={0.37 + index * 0.09}
            />
          ))}
        </G>
      </Svg>
    </View>
  );
}
