import mapValues from 'lodash/mapValues';

import { createStyles } from '@/hooks/useTheme';

export const useGrounds = createStyles(({ tones }) =>
  mapValues(tones, ({ ground }) => ({ backgroundColor: ground })),
);
