import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { TILE_COLORS } from '../../lib/theme';
import type { Category } from '../content';

const TILES: Record<Category, { icon: IconName; backgroundColor: string }> = {
  business: { icon: 'briefcase-outline', backgroundColor: TILE_COLORS.blue },
  finance: { icon: 'wallet-outline', backgroundColor: TILE_COLORS.butter },
  care: { icon: 'heart-outline', backgroundColor: TILE_COLORS.peach },
  health: { icon: 'leaf-outline', backgroundColor: TILE_COLORS.mint },
  food: { icon: 'restaurant-outline', backgroundColor: TILE_COLORS.apricot },
  creative: { icon: 'color-palette-outline', backgroundColor: TILE_COLORS.pink },
  hobby: { icon: 'planet-outline', backgroundColor: TILE_COLORS.green },
  language: { icon: 'chatbubbles-outline', backgroundColor: TILE_COLORS.lavender },
  IT: { icon: 'laptop-outline', backgroundColor: TILE_COLORS.sky },
  other: { icon: 'construct-outline', backgroundColor: TILE_COLORS.mauve },
};

interface Props {
  category: Category;
  size: number;
}

export function CategoryTile({ category, size }: Props) {
  return <IconTile {...TILES[category]} size={size} />;
}
