import { useWindowDimensions } from 'react-native';

/** Whether the window is at least `minWidth` wide, after allowing for the system's text size. */
export function useHasWidth(minWidth: number): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= minWidth;
}
