import { Card, createStyles, Text, Touchable, type ListRowProps } from '@daykeep/ui';
import type { ReactNode } from 'react';

/** Sets its `DetailCell` children side by side, in the height of one row. */
export function DetailCellGroup({ children }: { children: ReactNode }): ReactNode {
  return <Card style={useStyles().group}>{children}</Card>;
}

/** A row's title above its value. */
export function DetailCell({ title, value, onPress }: ListRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable onPress={() => onPress?.()} style={styles.cell} pressedStyle={styles.pressed}>
      <Text variant="caption" color="textMuted" numberOfLines={1}>
        {title}
      </Text>
      <Text variant="small" weight="medium" numberOfLines={1}>
        {value}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', padding: 0, overflow: 'hidden' },
  // The negative margins put each cell's outer borders under the card's edge.
  cell: {
    flexGrow: 1,
    flexBasis: '33%',
    justifyContent: 'center',
    minHeight: sizes.row,
    marginTop: -1,
    marginLeft: -1,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderTopWidth: 1,
    borderLeftWidth: 1,
    borderColor: colors.border,
  },
  pressed: { backgroundColor: colors.fill },
}));
