import { formatCount } from '@daykeep/domain/text';
import { ListRow } from '@daykeep/ui';
import type { ReactNode } from 'react';

interface MoreItemsRowProps {
  count: number;
  /** Singular, such as "task". */
  noun: string;
  onPress: () => void;
}

/** The last row of a shortened list, which opens the full one. */
export function MoreItemsRow({ count, noun, onPress }: MoreItemsRowProps): ReactNode {
  const title = formatCount(count, `more ${noun}`);
  return <ListRow title={title} titleColor="accent" hasChevron onPress={onPress} />;
}
