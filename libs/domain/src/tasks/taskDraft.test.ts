import { changeDraftDueAt, createTaskDraft, taskDraftSchema } from './taskDraft';

test('a timed task reminds at its time by default', () => {
  expect(createTaskDraft({ dueAt: '2027-01-15T09:00' }).reminderOffsetsMin).toEqual([0]);
});

test('a task without a time has no reminder by default', () => {
  expect(createTaskDraft({ dueAt: '2027-01-15' }).reminderOffsetsMin).toEqual([]);
});

test('adding a time adds the default reminder', () => {
  const draft = createTaskDraft({ dueAt: '2027-01-15' });

  expect(changeDraftDueAt(draft, '2027-01-15T09:00').reminderOffsetsMin).toEqual([0]);
});

test('changing the time keeps the choice of no reminder', () => {
  const draft = createTaskDraft({ dueAt: '2027-01-15T09:00', reminderOffsetsMin: [] });

  expect(changeDraftDueAt(draft, '2027-01-15T10:00').reminderOffsetsMin).toEqual([]);
});

test('clearing the date clears the reminders and the repeat', () => {
  const draft = createTaskDraft({ dueAt: '2027-01-15T09:00', repeatRule: 'FREQ=DAILY' });

  expect(changeDraftDueAt(draft, null)).toEqual({
    dueAt: null,
    reminderOffsetsMin: [],
    repeatRule: null,
  });
});

test('parsing drops blank steps', () => {
  const checklist = [{ id: 'blank', title: ' ', isDone: false }];

  expect(taskDraftSchema.parse(createTaskDraft({ title: 'Pack', checklist })).checklist).toEqual(
    [],
  );
});
