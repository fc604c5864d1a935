import {
  statementMappingSchema,
  type ColumnRole,
  type StatementMapping,
  type StatementTable,
} from './statementTypes';

/** Prefers the account's `importMapping` if it was made for files with this layout. */
export function getInitialMapping(table: StatementTable, importMapping: unknown): StatementMapping {
  const { data } = statementMappingSchema.safeParse(importMapping);
  return data?.layout === table.detectedMapping.layout ? data : table.detectedMapping;
}

/** One amount column and a pair exclude each other. Changing either discards the earlier sign. */
export function assignColumn(
  mapping: StatementMapping,
  role: ColumnRole,
  columnIndex: number | undefined,
): StatementMapping {
  const columns = { ...mapping.columns, [role]: columnIndex };
  if (columnIndex === undefined) return { ...mapping, columns };
  if (role === 'debit' || role === 'credit') {
    return {
      ...mapping,
      columns: { ...columns, amount: undefined, direction: undefined },
      chargeSign: 'negative',
    };
  }
  if (role === 'amount' || role === 'direction') {
    return {
      ...mapping,
      columns: { ...columns, debit: undefined, credit: undefined },
      chargeSign: undefined,
    };
  }
  return { ...mapping, columns };
}
