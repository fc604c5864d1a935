import { createMonthMasks, type CheckHistory } from '@daykeep/domain/habits';
import { memoizeByIdentity, type RecordTable } from '../records';

type CheckTable = RecordTable<'habitCheck'>;

export const getMonthMasks = memoizeByIdentity(createMonthMasks);

function createHistory(table: CheckTable, habitId: string): CheckHistory {
  const history: Record<string, number> = {};
  for (const month of Object.keys(table)) {
    const mask = getMonthMasks(table[month] ?? []).get(habitId);
    if (mask) history[month] = mask;
  }
  return history;
}

function listChangedHabitIds(previousTable: CheckTable, table: CheckTable): string[] {
  return Object.keys({ ...previousTable, ...table })
    .filter((month) => previousTable[month] !== table[month])
    .flatMap((month) => {
      const previousMasks = getMonthMasks(previousTable[month] ?? []);
      const masks = getMonthMasks(table[month] ?? []);
      return [...previousMasks.keys(), ...masks.keys()].filter(
        (habitId) => previousMasks.get(habitId) !== masks.get(habitId),
      );
    });
}

let latest = { table: {} as CheckTable, historiesByHabitId: new Map<string, CheckHistory>() };

/** Starts with the latest table's histories, less those of the habits whose checks differ. */
const getHistoryCache = memoizeByIdentity((table: CheckTable) => {
  const historiesByHabitId = new Map(latest.historiesByHabitId);
  listChangedHabitIds(latest.table, table).forEach((habitId) => historiesByHabitId.delete(habitId));
  latest = { table, historiesByHabitId };
  return historiesByHabitId;
});

/** Keeps its identity when another habit is ticked. */
export function getCheckHistory(table: CheckTable, habitId: string): CheckHistory {
  const historiesByHabitId = getHistoryCache(table);
  const history = historiesByHabitId.get(habitId) ?? createHistory(table, habitId);
  historiesByHabitId.set(habitId, history);
  return history;
}
