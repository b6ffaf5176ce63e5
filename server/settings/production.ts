import { z } from 'zod';

import { DEFAULT_SMS_CAPS } from '../services/accounts/smsCaps';
import { commonSettings, databaseUrl, publicUrl, requestsPerMinute } from './common';
import { type Environment, givenIn, readSettings, webAddress, wholeNumberUpTo } from './fields';

const ENCRYPTED_OR_LOCAL = /^(https:|http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?(\/|$))/i;
const HTTPS_RULE = 'must begin with https://, unless it is on this machine';
const isPrivate = (address: string): boolean => ENCRYPTED_OR_LOCAL.test(address);

const adminToken = z
  .string('must be at least 32 random ASCII characters, such as `openssl rand -hex 32` prints')
  .check(z.regex(/^[!-~]{32,}$/, { abort: true }))
  .refine((token) => new Set(token).size >= 8, 'repeats too few characters to be random');

const smsGateway = webAddress("must be the SMS gateway's address, with {to} and {text} in it").refine(
  (template) => template.includes('{to}') && template.includes('{text}'),
  'must have {to} and {text} in it',
);

const cardSettings = z.object({
  CHECKOUT_URL: webAddress("must be the card provider's address").refine(isPrivate, HTTPS_RULE),
  CHECKOUT_API_KEY: z.string("must be the card provider's API key").regex(/^[!-~]+$/),
  CHECKOUT_WEBHOOK_SECRET: z
    .string('must be the secret that signs webhooks: whsec_ and at least 24 bytes in base64')
    .regex(/^(whsec_)?([a-z\d+/]{4}){8,}([a-z\d+/]{2}==|[a-z\d+/]{3}=)?$/i),
});

const facebookSettings = z.object({
  FACEBOOK_APP_ID: z.string("must be the digits of your Facebook app's ID").regex(/^\d+$/),
  FACEBOOK_APP_SECRET: z.string("must be your Facebook app's secret").regex(/^[!-~]+$/),
});

const messagesPerHour = wholeNumberUpTo(1_000_000_000);

const productionSettings = commonSettings.extend({
  DATABASE_URL: databaseUrl,
  CITY_FILE: z.string('must be the path of an OpenStreetMap extract (.osm.pbf) of your city'),
  SMS_GATEWAY_URL: smsGateway,
  ADMIN_TOKEN: adminToken,
  PUBLIC_URL: publicUrl.refine(isPrivate, HTTPS_RULE),
  ROUTING: z
    .string()
    .regex(/^city$/i, 'must be city: straight-line is for the demo only')
    .optional(),
  RATE_LIMIT_PER_ADDRESS: requestsPerMinute.default(12_000),
  SMS_LIMIT_PER_NUMBER: messagesPerHour.default(DEFAULT_SMS_CAPS.number),
  SMS_LIMIT_PER_ADDRESS: messagesPerHour.default(DEFAULT_SMS_CAPS.address),
  SMS_LIMIT_TOTAL: messagesPerHour.default(DEFAULT_SMS_CAPS.total),
  ...cardSettings.partial().shape,
  ...facebookSettings.partial().shape,
});
export type ProductionSettings = z.output<typeof productionSettings>;

/** Each of these is set whole or not at all. */
const OPTIONAL_GROUPS = [cardSettings, facebookSettings];

export function readProductionSettings(environment: Environment): ProductionSettings {
  const given = givenIn(environment);
  const begun = OPTIONAL_GROUPS.filter(({ shape }) => Object.keys(shape).some((name) => name in given));
  const required: object = Object.assign({}, ...begun.map(({ shape }) => shape));
  return readSettings(productionSettings.extend({ ...required }), given);
}
