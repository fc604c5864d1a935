import type { RecordRepository } from '@daykeep/core/records';
import type { Bill } from '@daykeep/domain/bills';
import type { RecordInput } from '@daykeep/domain/records';

export const TODAY = '2027-01-12';

export function createBill(
  records: RecordRepository,
  fields: Partial<RecordInput<'bill'>> = {},
): Bill {
  return records.create('bill', {
    title: 'Rent',
    type: 'expense',
    amountCents: 900_00,
    accountId: '11111111-1111-4111-8111-111111111111',
    startDate: '2027-01-15',
    repeatRule: 'FREQ=MONTHLY',
    ...fields,
  });
}
