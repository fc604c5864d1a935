import {
  applyPasswordChanges,
  createPasswordContent,
  passwordFieldsSchema,
} from './passwordContent';

const content = createPasswordContent(
  passwordFieldsSchema.parse({ title: 'Bank', password: 'first' }),
  '2027-01-01T00:00:00.000Z',
);
const EDIT_TIME = '2027-02-01T00:00:00.000Z';

test('a replaced password is kept with its date', () => {
  expect(applyPasswordChanges(content, { password: 'second' }, EDIT_TIME)).toMatchObject({
    passwordChangedAt: EDIT_TIME,
    earlierPasswords: [{ password: 'first', replacedAt: EDIT_TIME }],
  });
});

test('another edit leaves the history alone', () => {
  expect(applyPasswordChanges(content, { title: 'Savings' }, EDIT_TIME)).toMatchObject({
    passwordChangedAt: '2027-01-01T00:00:00.000Z',
    earlierPasswords: [],
  });
});

test('the newest 20 earlier passwords are kept', () => {
  let editedContent = content;
  for (let index = 0; index <= 25; index++) {
    editedContent = applyPasswordChanges(editedContent, { password: `p${index}` }, EDIT_TIME);
  }

  expect(editedContent.earlierPasswords).toHaveLength(20);
  expect(editedContent.earlierPasswords[0].password).toBe('p24');
});
