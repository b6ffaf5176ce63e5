import { expect, it } from 'vitest';

import { accountsApi } from '@shared/contract/accounts';
import { serviceApi } from '@shared/contract/service';

import { facebookToken } from '../../../demo/facebook/grants';
import { facebookSettingsAt } from '../../../demo/facebook/standIn';
import { callerAt, refusalOf } from '../../../demo/testing/actors';
import { sharedServer } from '../../../demo/testing/sharedServer';
import { startTestServer } from '../../../demo/testing/testServer';
import { listen } from '../../listen';
import { createLogger } from '../../logger';
import { createFacebook } from '../../providers/facebook';

const server = sharedServer();
const name = 'Test Passenger';
const signIn = (accessToken: string, at = server) =>
  at.nobody.call(accountsApi.signInWithFacebook, { body: { accessToken } });

it('makes one account for one Facebook user, and suggests their name', async () => {
  const answers = await Promise.all([1, 2, 3].map(() => signIn(facebookToken({ name }))));
  expect(answers.filter(({ isNewUser }) => isNewUser)).toHaveLength(1);

  const users = await Promise.all(
    answers.map(({ token }) => callerAt(server.url, token).call(accountsApi.getProfile, {})),
  );
  expect(new Set(users.map(({ id }) => id)).size).toBe(1);
  expect(users[0]).toMatchObject({ name: '', suggestedName: name, phone: null, facebookId: expect.any(String) });
});

it.each([
  ['made up', 'nonsense'],
  ['revoked', facebookToken({ name, is_valid: false })],
  ['expired', facebookToken({ name, expires_at: 1_600_000_000 })],
  ["another app's", facebookToken({ name, app_id: '999' })],
  ["a page's", facebookToken({ name, type: 'PAGE' })],
])('refuses a Facebook token that is %s', async (_kind, token) => {
  expect(await refusalOf(signIn(token))).toMatchObject({ status: 401, code: 'facebook_refused' });
});

it("tells Facebook's refusal of a token from its being down", async () => {
  const graph = await listen('127.0.0.1', 0);
  const facebook = createFacebook(facebookSettingsAt(graph.url));
  await using cutOff = await startTestServer({ facebook, logger: createLogger('silent') });
  const outcomeOf = async (status: number, body: string) => {
    graph.serve((_request, response) => response.writeHead(status).end(body));
    return (await refusalOf(signIn('token', cutOff))).code;
  };

  expect(await outcomeOf(400, '{"error":{"code":100}}')).toBe('facebook_refused');
  expect(await outcomeOf(400, '{"error":{"code":4}}')).toBe('facebook_failed');
  expect(await outcomeOf(502, '<html>')).toBe('facebook_failed');
  await graph.close();
});

it('says so where Facebook is not connected', async () => {
  await using plain = await startTestServer({ facebook: null });
  expect(await plain.nobody.call(serviceApi.config, {})).toMatchObject({ facebook: false, facebookLogin: null });
  expect(await refusalOf(signIn(facebookToken({ name }), plain))).toMatchObject({ status: 422, code: 'facebook_off' });
});

it("has the demo's consent page return only to the app", async () => {
  const { appId, dialogUrl } = (await server.nobody.call(serviceApi.config, {})).facebookLogin!;
  const statusFor = async (redirect_uri: string) =>
    (await fetch(`${server.url}${dialogUrl}?${new URLSearchParams({ client_id: appId, redirect_uri })}`)).status;

  expect(await statusFor('taxipassenger://app/facebook')).toBe(200);
  expect(await statusFor('otherapp://app/facebook')).toBe(400);
});
