import { expect, test } from 'vitest';
import { useTestServer } from '../../test/use-test-server.ts';

const server = useTestServer();

async function createUserWithToken(token: string) {
  const user = await server.createInstructor();
  await user.api.callRoute('savePushToken', { body: { token } });
  return user;
}

test('a saved token reaches PushSender.register', async () => {
  await createUserWithToken('registered');

  expect(server.push.tokens).toContain('registered');
});

test('a token belongs to the account that saved it last', async () => {
  const first = await createUserWithToken('shared-device');
  const second = await createUserWithToken('shared-device');

  expect(await server.listPushTokens(first.id)).toEqual([]);
  expect(await server.listPushTokens(second.id)).toEqual(['shared-device']);
});

test("a new token replaces the session's previous one", async () => {
  const user = await createUserWithToken('previous');

  await user.api.callRoute('savePushToken', { body: { token: 'rotated' } });

  expect(await server.listPushTokens(user.id)).toEqual(['rotated']);
});

test('signing out deletes the token', async () => {
  const user = await createUserWithToken('signed-out');

  await user.api.callRoute('signOut');

  expect(await server.listPushTokens(user.id)).toEqual([]);
});

test('only the owner can delete a token', async () => {
  const owner = await createUserWithToken('owned');
  const otherUser = await server.createLearner();

  await otherUser.api.callRoute('deletePushToken', { body: { token: 'owned' } });
  expect(await server.listPushTokens(owner.id)).toEqual(['owned']);

  await owner.api.callRoute('deletePushToken', { body: { token: 'owned' } });
  expect(await server.listPushTokens(owner.id)).toEqual([]);
});
