import { BlurView } from 'expo-blur';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

/**
 * A translucent surface over the picture. Android cannot blur a video surface, so the fill alone
 * gives text AA contrast over a white picture.
 */
export function GlassPanel({ className = '', children, ...props }: ViewProps): ReactElement {
  return (
    <View className={`overflow-hidden border border-white/10 ${className}`} {...props}>
      <BlurView tint="dark" intensity={40} style={StyleSheet.absoluteFill} />
      <View className="absolute inset-0 bg-sidebar/85" />
      {children}
    </View>
  );
}
