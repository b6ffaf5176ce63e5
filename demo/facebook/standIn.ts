import { createHmac, hash } from 'node:crypto';

import express, { type Express, type Request, type Response, Router } from 'express';

import { languageOf } from '../../server/middleware/language';
import { renderPage } from '../../server/pages/page';
import type { FacebookSettings } from '../../server/providers/facebook';
import { consentPage } from './consentPage';
import { DEMO_FACEBOOK_APP, facebookToken, type Grant, grantIn } from './grants';

export const FACEBOOK_PATH = '/demo/facebook';

const DIALOG_PATH = '/dialog/oauth';
/** The installed app, and Expo Go. */
const APP_SCHEMES = ['taxipassenger:', 'exp:'];

const { appId, appSecret } = DEMO_FACEBOOK_APP;

export function facebookSettingsAt(serverUrl: string): FacebookSettings {
  return { appId, appSecret, dialogUrl: FACEBOOK_PATH + DIALOG_PATH, graphUrl: serverUrl + FACEBOOK_PATH };
}

const idOf = ({ name }: Grant): string => BigInt(`0x${hash('sha256', name.toLowerCase()).slice(0, 14)}`).toString();

function refuse(response: Response, code: number, message: string): void {
  response.status(400).json({ error: { message, type: 'OAuthException', code } });
}

/** Like Facebook, it hands a token only to the app's own addresses. */
function returnAddress({ query, hostname }: Request): URL | null {
  const url = URL.parse(String(query.redirect_uri));
  if (!url || query.client_id !== appId) return null;
  return APP_SCHEMES.includes(url.protocol) || (/^https?:$/.test(url.protocol) && url.hostname === hostname)
    ? url
    : null;
}

function dialog(request: Request, response: Response): void {
  const url = returnAddress(request);
  if (!url) return refuse(response, 191, 'Unknown client_id or redirect_uri.');
  if (request.method !== 'POST') return void response.send(renderPage(response, consentPage(languageOf(request))));

  const { name = '', deny } = request.body ?? {};
  const answer = new URLSearchParams({ state: String(request.query.state ?? '') });
  if (deny) url.search = `error=access_denied&${answer}`;
  else url.hash = `access_token=${facebookToken({ name: String(name).trim() })}&${answer}`;
  response.redirect(303, url.href);
}

function graph(): Router {
  return Router()
    .get('/debug_token', ({ query }, response) => {
      if (query.access_token !== `${appId}|${appSecret}`) return refuse(response, 190, 'Invalid app token.');
      const grant = grantIn(query.input_token);
      response.json({ data: grant ? { ...grant, name: undefined, user_id: idOf(grant) } : { is_valid: false } });
    })
    .get('/me', ({ query }, response) => {
      const grant = grantIn(query.access_token);
      if (!grant) return refuse(response, 190, 'Invalid OAuth access token.');
      const proof = createHmac('sha256', appSecret).update(String(query.access_token)).digest('hex');
      if (query.appsecret_proof !== proof) return refuse(response, 100, 'Invalid appsecret_proof.');
      response.json({ id: idOf(grant), name: grant.name });
    });
}

/** Facebook's consent dialog, and the two Graph calls that the server makes. */
export function facebookStandIn(): Express {
  return express()
    .all(DIALOG_PATH, express.urlencoded({ limit: '1kb' }), dialog)
    .use(graph());
}
