import { expect, test } from 'vitest';
import { useTestServer } from '../../test/use-test-server.ts';

const server = useTestServer();

test.for(["Siân O'Neill", '李 🚗', "<b>Al</b>'); DROP TABLE users;--"])(
  'the name %s comes back unchanged',
  async (name) => {
    const { api } = await server.createLearner();

    await api.callRoute('updateMe', { body: { name } });

    expect((await api.callRoute('getMe')).name).toBe(name);
  },
);

test.for(['07700 900789', '+44 7700 900789', '+44 (0)7700-900789'])(
  'the phone number %s is stored as E.164',
  async (phone) => {
    const { api } = await server.createLearner();

    expect((await api.callRoute('updateMe', { body: { phone } })).phone).toBe('+447700900789');
  },
);

test('an update leaves omitted fields unchanged', async () => {
  const { api } = await server.createLearner();
  const before = await api.callRoute('getMe');

  await api.callRoute('updateMe', { body: { reminderEmailsEnabled: false } });

  expect(await api.callRoute('getMe')).toEqual({ ...before, reminderEmailsEnabled: false });
});

test('an update ignores fields that the route does not declare', async () => {
  const { api } = await server.createLearner({ emailConfirmed: false });
  const before = await api.callRoute('getMe');

  const response = await api.sendRequest('updateMe', {
    body: { role: 'instructor', email: 'other@example.com', emailConfirmedAt: 1 },
  });

  expect(response.status).toBe(200);
  expect(await api.callRoute('getMe')).toEqual(before);
});
