import { describeError } from './logger';

it("keeps a cause's code and leaves out every message", () => {
  const cause = Object.assign(new Error('Key (email)=(ada@example.com) exists'), { code: '23505' });

  const description = describeError(new Error('Failed query\n    at ada@example.com', { cause }));

  expect(description).toMatchObject({ name: 'Error', cause: { code: '23505' } });
  expect(JSON.stringify(description)).not.toContain('ada@example.com');
});
