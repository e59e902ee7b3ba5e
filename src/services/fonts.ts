import { loadAsync } from 'expo-font';

import { fontFiles } from '@/constants/fontFiles';

/** Resolves once text can be drawn. */
export const loadFonts = () => loadAsync(fontFiles);
