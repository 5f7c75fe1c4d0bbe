// Each weight has its own entry point. The package root would bundle all 18.
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { JetBrainsMono_500Medium } from '@expo-google-fonts/jetbrains-mono/500Medium';
import Ionicons from '@expo/vector-icons/Ionicons';
import type { FontSource } from 'expo-font';

import { fontFamilies } from './tokens';

export const FONT_ASSETS: Record<string, FontSource> = {
  [fontFamilies.regular]: Inter_400Regular,
  [fontFamilies.medium]: Inter_500Medium,
  [fontFamilies.semibold]: Inter_600SemiBold,
  [fontFamilies.bold]: Inter_700Bold,
  [fontFamilies.mono]: JetBrainsMono_500Medium,
  ...Ionicons.font,
};
