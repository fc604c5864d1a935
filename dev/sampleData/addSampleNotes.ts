import { addLocalDays, parseLocalDate } from '@daykeep/domain/dates';
import type { SampleContext } from './SampleContext';

const SAMPLE_NOTES = [
  {
    title: 'Lisbon in May',
    ageDays: 1,
    pinned: true,
    tags: ['travel', '2027'],
    lines: [
      'Five nights in Alfama. Costs are in [[Trip budget]], and the places to eat are in [[Food list]].',
      '',
      '## Before we go',
      '- [x] Ask for the week off',
      '- [x] Pick the neighbourhood',
      '- [ ] Buy tram passes',
      '',
      '> Go to Sintra on a weekday, on the first train.',
    ],
  },
  {
    title: 'Plans for 2027',
    ageDays: 2,
    tags: ['2027'],
    lines: [
      '1. Read **24 books**, starting with the [[Reading list]]',
      '2. Walk every day',
      '3. Save up and take one proper holiday: [[Lisbon in May]]',
    ],
  },
  {
    title: 'Packing list',
    ageDays: 3,
    tags: ['travel'],
    lines: [
      'For [[Lisbon in May]], hand luggage only',
      '',
      '- [ ] Passport',
      '- [ ] Walking shoes',
      '- [ ] Plug adapter',
    ],
  },
  {
    title: 'Trip budget',
    ageDays: 6,
    tags: ['travel', 'money'],
    lines: [
      'A first estimate for two people.',
      '',
      '| Item | Cost |',
      '| --- | ---: |',
      '| Flights | $640 |',
      '| Flat | $780 |',
      '| Food and trams | $580 |',
    ],
  },
  {
    title: 'Food list',
    ageDays: 9,
    tags: ['travel', 'food'],
    lines: ['- Pastéis de nata, still warm', '- Grilled sardines', '- The café by the viewpoint'],
  },
  {
    title: 'Weeknight lentil soup',
    ageDays: 24,
    tags: ['food'],
    lines: ['Soften an onion, add red lentils and stock, and simmer for *20 minutes*.'],
  },
];

export function addSampleNotes({ records, today }: SampleContext): void {
  for (const { ageDays, lines, ...fields } of SAMPLE_NOTES) {
    const { id } = records.create('note', { ...fields, body: lines.join('\n') });
    const entry = records.store.getEntry(id);
    if (!entry) throw new Error(`no entry has id ${id}`);
    // The repository stamps the current time, so the sample's age is written afterwards.
    const time = parseLocalDate(addLocalDays(today, -ageDays), '18:00').toISOString();
    records.store.writeEntry({
      ...entry,
      record: { ...entry.record, createdAt: time, updatedAt: time },
    });
  }
}
