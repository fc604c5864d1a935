import { createStyles } from '@daykeep/ui';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

const MIN_COLUMN_WIDTH = 110;

export type BlockKind =
  'heading' | 'quote' | 'rule' | 'list' | 'tableHead' | 'tableRow' | 'tableCell';

export function BlockFrame(props: { kind: BlockKind; children: ReactNode }): ReactNode {
  return <View style={useStyles()[props.kind]}>{props.children}</View>;
}

/** Fills the width, and scrolls sideways when its columns do not fit. */
export function Table(props: { columnCount: number; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView horizontal style={styles.table} contentContainerStyle={styles.tableContent}>
      <View style={[styles.tableContent, { width: props.columnCount * MIN_COLUMN_WIDTH }]}>
        {props.children}
      </View>
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  heading: { marginTop: spacing.xs, marginBottom: -spacing.xs },
  quote: {
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderLeftWidth: 3,
    borderColor: colors.border,
  },
  rule: { height: 1, marginVertical: spacing.sm, backgroundColor: colors.border },
  list: { gap: spacing.xs },
  table: {
    flexGrow: 0,
    borderWidth: 1,
    borderRadius: radii.control,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tableContent: { flexGrow: 1 },
  tableHead: { marginTop: -1, backgroundColor: colors.fill },
  tableRow: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.border },
  tableCell: { flex: 1, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
}));
