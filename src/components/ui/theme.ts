import { BarlowCondensed_700Bold } from '@expo-google-fonts/barlow-condensed/700Bold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { createContext, use } from 'react';

import palette from './palette.json';

export type ThemeColors = typeof palette.light;
export type ColorName = keyof ThemeColors;

export const THEME_COLORS: Record<'light' | 'dark', ThemeColors> = palette;
export const FONT_ASSETS = { BarlowCondensed_700Bold, Inter_400Regular, Inter_600SemiBold };
export const DISPLAY_FONT: keyof typeof FONT_ASSETS = 'BarlowCondensed_700Bold';
export const STRONG_FONT: keyof typeof FONT_ASSETS = 'Inter_600SemiBold';

export const ThemeColorsContext = createContext(THEME_COLORS.light);

/** Returns the palette for props that do not accept a class name, such as SVG fills. */
export function useThemeColors(): ThemeColors {
  return use(ThemeColorsContext);
}
