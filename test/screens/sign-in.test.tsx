import { PASSWORD } from '../contract/support/scenario';
import { expectHeading, expectText, fillField, pressButton } from './support/gestures';
import { renderApp, secureStore, startBackend, startBackendWithPair } from './support/test-app';

async function signIn(email: string, password: string) {
  await fillField('Email', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

test('signing in opens the dashboard and keeps a working token in the secure store', async () => {
  const { api, createInstructor } = startBackend();
  const { email } = await createInstructor();
  renderApp(null, '/sign-in');

  await signIn(email, PASSWORD);

  await expectHeading('Dashboard');
  const [, token] = secureStore.setItemAsync.mock.lastCall!;
  expect(await api.withToken(token).callRoute('getMe')).toMatchObject({ email });
});

test('the first search after signing in does not wait for a list of places', async () => {
  const { learner, server } = await startBackendWithPair();
  globalThis.fetch = (url, options) =>
    String(url).endsWith('/places') ? new Promise(() => undefined) : server.fetch(url, options);
  renderApp(null, '/sign-in');

  await signIn(learner.email, PASSWORD);

  await expectText('Sam Okafor');
});

test('a wrong password shows inline', async () => {
  const { email } = await startBackend().createLearner();
  renderApp(null, '/sign-in');

  await signIn(email, 'not the password');

  await expectText('Wrong email or password');
});

test('a one-time code signs up a learner and leads to onboarding', async () => {
  const { server } = startBackend();
  const email = 'noor@example.com';
  renderApp(null);

  await pressButton(/^Learner/);
  await fillField('Email', email);
  await pressButton('Send me a code instead');
  await fillField('6-digit code', server.getLatestCode(email));

  await expectHeading('About you');
});

test('a session that ends elsewhere leads to Sign in', async () => {
  const instructor = await startBackend().createInstructor();
  renderApp(instructor);
  await expectHeading('Dashboard');

  await instructor.api.callRoute('signOut');

  await expectHeading('Welcome back');
});
