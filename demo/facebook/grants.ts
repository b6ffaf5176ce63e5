import { z } from 'zod';

export const DEMO_FACEBOOK_APP = { appId: '100000000000001', appSecret: 'demo-facebook-secret' };

const grant = z.object({
  name: z.string(),
  app_id: z.string().default(DEMO_FACEBOOK_APP.appId),
  type: z.string().default('USER'),
  is_valid: z.boolean().default(true),
  expires_at: z.number().default(0),
});
export type Grant = z.output<typeof grant>;

/** Anyone may be anyone in the demo, so a token is only its grant written out. */
export function facebookToken(granted: z.input<typeof grant>): string {
  return Buffer.from(JSON.stringify(granted)).toString('base64url');
}

export function grantIn(token: unknown): Grant | null {
  try {
    return grant.parse(JSON.parse(Buffer.from(String(token), 'base64url').toString()));
  } catch {
    return null;
  }
}
