import type { RecordRepository } from '@daykeep/core/records';
import type { MonthSummary, Transaction } from '@daykeep/domain/finance';
import type { RecordInput } from '@daykeep/domain/records';
import type { AppState } from '@daykeep/state/app';
import { readEnvironment } from '@daykeep/state/environment';
import { findOrCreateCategory, selectMonthSummary, setBudget } from '@daykeep/state/finance';
import { recordsChanged } from '@daykeep/state/records';
import createSagaMiddleware from 'redux-saga';
import { createInMemorySyncServer } from '../../apps/server/dev/inMemorySyncServer';
import { FakeClock } from '../../dev/fakes/FakeClock';
import { createAppStore } from '../../libs/mobile/state/src/app/createAppStore';
import { SimulatedPhone } from '../sync/SimulatedPhone';

const MONTH = '2027-01';

/** A simulated phone with a Redux store and one account, whose opening balance is 100.00. */
export class FinancePhone {
  readonly records: RecordRepository;
  readonly accountId: string;
  private readonly store: ReturnType<typeof createAppStore>;

  constructor(readonly phone: SimulatedPhone) {
    this.records = phone.records;
    this.store = createAppStore(readEnvironment(phone.services), createSagaMiddleware());
    phone.database.store.subscribe((changes) => this.store.dispatch(recordsChanged(changes)));
    this.accountId = this.addAccount('Everyday', 100_00);
  }

  get state(): AppState {
    return this.store.getState();
  }

  addAccount(name: string, openingBalanceCents = 0): string {
    return this.records.create('account', { name, openingBalanceCents }).id;
  }

  /** Advances the clock, so that creation order is defined. */
  addCategory(name: string): string {
    this.phone.services.clock.advance(1000);
    return findOrCreateCategory(this.records, this.state, name).id;
  }

  addTransaction(
    amountCents: number,
    fields: Partial<RecordInput<'transaction'>> = {},
  ): Transaction {
    const defaults = { type: 'expense', accountId: this.accountId, date: '2027-01-12' } as const;
    return this.records.create('transaction', { ...defaults, amountCents, ...fields });
  }

  setLimit(categoryId: string, limitCents: number | null, month = MONTH): void {
    setBudget(this.records, this.state, { categoryId, month, limitCents });
  }

  getSummary(month = MONTH): MonthSummary {
    return selectMonthSummary(this.state, month);
  }

  getSpendingByName(): Record<string, number> {
    return Object.fromEntries(
      this.getSummary().spendingByCategory.map(({ category, amountCents }) => [
        category?.name ?? 'none',
        amountCents,
      ]),
    );
  }
}

export interface PhonePair {
  phone: FinancePhone;
  otherPhone: FinancePhone;
  synchronizePhones(): Promise<void>;
}

export async function setUpPhones(): Promise<PhonePair> {
  const clock = new FakeClock();
  const server = createInMemorySyncServer({ clock });
  const phone = new FinancePhone(await SimulatedPhone.create(server, { clock }));
  const otherPhone = new FinancePhone(await SimulatedPhone.create(server, { clock }));
  async function synchronizePhones(): Promise<void> {
    for (const current of [phone, otherPhone, phone]) await current.phone.synchronize();
  }
  return { phone, otherPhone, synchronizePhones };
}
