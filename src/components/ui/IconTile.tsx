import type { LucideIcon } from 'lucide-react-native';

import { Icon } from './Icon';
import { Tile, type TileProps } from './Tile';

interface IconTileProps extends Pick<TileProps, 'tone' | 'large'> {
  icon: LucideIcon;
}

export function IconTile({ icon, tone = 'brand', large }: IconTileProps) {
  return (
    <Tile tone={tone} large={large}>
      <Icon icon={icon} tone={tone} size={large ? 'xxl' : 'md'} />
    </Tile>
  );
}
