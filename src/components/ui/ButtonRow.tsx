import { Children, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

/** Above this text scale, two labels no longer fit side by side. */
const MAX_ROW_FONT_SCALE = 1.3;

/** Buttons of equal width, stacked when the text is large. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  const isStacked = useWindowDimensions().fontScale > MAX_ROW_FONT_SCALE;
  return (
    <View className={isStacked ? 'gap-3' : 'flex-row gap-3'}>
      {Children.map(children, (button) => (
        <View className={isStacked ? '' : 'flex-1'}>{button}</View>
      ))}
    </View>
  );
}
