import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/createStyles';
import type { RowPosition } from './flattenSections';

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

/** A card with a divider between its direct children. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;
  return (
    <View style={[styles.frame, styles.top, styles.bottom]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

/** One row's slice of a card, for virtualized lists where rows share no parent. */
export function CardRow({
  position,
  children,
}: {
  position: RowPosition;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  const isTop = position === 'first' || position === 'only';
  const isBottom = position === 'last' || position === 'only';
  return (
    <View style={[styles.frame, isTop && styles.top, isBottom && styles.bottom]}>{children}</View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  divider: { height: 1, backgroundColor: colors.border },
  frame: {
    overflow: 'hidden',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  top: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  bottom: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
}));
