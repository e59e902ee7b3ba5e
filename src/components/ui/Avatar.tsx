import { TIGHT_TEXT_SCALE } from '@/constants/typography';

import { Text } from './Text';
import { Tile } from './Tile';

function initialsOf(name: string) {
  const [first = '', ...others] = name.split(/\s+/).flatMap((word) => /[\p{L}\p{N}]/u.exec(word) ?? []);
  return (first + (others.at(-1) ?? '')).toUpperCase();
}

export function Avatar({ name }: { name: string }) {
  return (
    <Tile aria-hidden>
      <Text variant="strong" tone="brand" maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
        {initialsOf(name)}
      </Text>
    </Tile>
  );
}
