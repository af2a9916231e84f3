import { loadAsync } from 'expo-font';
import medium from '../assets/fonts/Barlow-Medium.ttf';
import regular from '../assets/fonts/Barlow-Regular.ttf';
import semiBold from '../assets/fonts/Barlow-SemiBold.ttf';
import figure from '../assets/fonts/BarlowSemiCondensed-Bold.ttf';
import { FONTS } from '../src/context/theme/tokens';

/** The phone builds embed the fonts; the preview loads the same files. */
export function loadFonts(): Promise<void> {
  return loadAsync({
    [FONTS.regular]: regular,
    [FONTS.medium]: medium,
    [FONTS.semiBold]: semiBold,
    [FONTS.figure]: figure,
  });
}
