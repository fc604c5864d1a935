import { IconTile, paletteColors } from '@daykeep/ui';
import type { ReactNode } from 'react';

/** A lettered tile. Fetching the site's icon would reveal the account to the network. */
export function EntryIcon({ title, size }: { title: string; size?: number }): ReactNode {
  const characters = Array.from(title);
  const checksum = characters.reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const color = paletteColors[checksum % paletteColors.length];
  return <IconTile initial={characters[0]?.toUpperCase()} color={color} size={size} />;
}
