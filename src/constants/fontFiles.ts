import { Outfit_600SemiBold } from '@expo-google-fonts/outfit/600SemiBold';
import { Outfit_700Bold } from '@expo-google-fonts/outfit/700Bold';
import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';

import { fonts } from './typography';

export const fontFiles = {
  [fonts.titleBold]: Outfit_700Bold,
  [fonts.title]: Outfit_600SemiBold,
  [fonts.text]: PlusJakartaSans_500Medium,
  [fonts.textBold]: PlusJakartaSans_700Bold,
};
