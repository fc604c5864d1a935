import type { RecordRepository } from '@daykeep/core/records';
import { normalizeCategoryName } from '@daykeep/domain/finance';
import type { RecordInput, RecordType } from '@daykeep/domain/records';
import { suggestProjectColor } from '@daykeep/domain/tasks';
import type { AppState } from '../app';
import { findOrCreateCategory, selectAccounts, selectCategoryIndex } from '../finance';
import { selectRecords } from '../records';
import { listReferencedIds } from './listReferencedIds';
import { runSteps } from './runSteps';

const MAX_NAME_LENGTHS = { category: 40, account: 60, project: 80 };
type ParentType = keyof typeof MAX_NAME_LENGTHS;

/** Makes the writes of one import, and remembers how to reverse them. */
export class ImportJournal {
  private readonly undoSteps: (() => void)[] = [];
  private readonly createdParents: { type: ParentType; id: string }[] = [];
  private readonly parentIdsByName = new Map<string, string>();

  constructor(
    readonly records: RecordRepository,
    private readonly getState: () => AppState,
  ) {}

  /** `id` is that of no live record. Returns the new record's id. */
  create<Type extends RecordType>(type: Type, input: RecordInput<Type>, id?: string): string {
    const record = id ? this.records.put(type, id, input) : this.records.create(type, input);
    this.trackCreation(type, record.id);
    return record.id;
  }

  /** Remembers a record that the import created through another operation. */
  trackCreation(type: RecordType, id: string): void {
    this.undoSteps.push(() => this.records.remove(type, id));
  }

  /** An undo reverts only the fields in `changes`. Does nothing if the record is not live. */
  update<Type extends RecordType>(
    type: Type,
    id: string,
    changes: Partial<RecordInput<Type>>,
  ): void {
    const previous = this.records.get(type, id);
    if (!previous) return;
    this.records.update(type, id, changes);
    const previousFields = Object.fromEntries(
      Object.keys(changes).map((name) => [name, previous[name]]),
    );
    this.undoSteps.push(() => {
      if (this.records.get(type, id))
        this.records.update(type, id, previousFields as typeof changes);
    });
  }

  remove(type: RecordType, id: string): void {
    this.records.remove(type, id);
    this.undoSteps.push(() => this.records.restore(type, id));
  }

  /** Returns the id of the category, account or project called `name`, and creates it if needed. */
  resolveParentId(type: ParentType, name: string): string {
    const cachedId = this.parentIdsByName.get(`${type}/${name}`);
    if (cachedId) return cachedId;
    // Redux lacks the writes of the current batch, so other spellings of a name are cached too.
    const normalizedKey = `${type}/${getParentKey(type, name)}`;
    const id = this.parentIdsByName.get(normalizedKey) ?? this.findOrCreateParent(type, name);
    this.parentIdsByName.set(normalizedKey, id).set(`${type}/${name}`, id);
    return id;
  }

  /** Keeps a created category, account or project that other records have come to use. */
  async undo(onProgress: (fraction: number) => void = () => undefined): Promise<void> {
    const { records, undoSteps } = this;
    await records.store.forEachInBatches([...undoSteps].reverse(), (undoStep, index) => {
      undoStep();
      onProgress((index + 1) / undoSteps.length);
    });
    if (this.createdParents.length === 0) return;
    const referencedIds = await runSteps(listReferencedIds(this.getState()));
    await records.store.forEachInBatches(this.createdParents, ({ type, id }) => {
      if (!referencedIds.has(id)) records.remove(type, id);
    });
  }

  private findOrCreateParent(type: ParentType, fullName: string): string {
    const state = this.getState();
    const existingId = findParentId(state, type, fullName);
    if (existingId) return existingId;
    const name = fullName.slice(0, MAX_NAME_LENGTHS[type]);
    const createParent = {
      category: () => findOrCreateCategory(this.records, state, name),
      account: () => this.records.create('account', { name, openingBalanceCents: 0 }),
      project: () =>
        this.records.create('project', {
          name,
          color: suggestProjectColor(selectRecords(state, 'project')),
        }),
    }[type];
    const { id } = createParent();
    this.createdParents.push({ type, id });
    return id;
  }
}

function getParentKey(type: ParentType, name: string): string {
  return normalizeCategoryName(name.slice(0, MAX_NAME_LENGTHS[type]));
}

export function findParentId(state: AppState, type: ParentType, name: string): string | undefined {
  const key = getParentKey(type, name);
  if (type === 'category') return selectCategoryIndex(state).categoriesByName.get(key)?.id;
  const parents = type === 'account' ? selectAccounts(state) : selectRecords(state, 'project');
  return parents.find((parent) => normalizeCategoryName(parent.name) === key)?.id;
}
