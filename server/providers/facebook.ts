import { createHmac } from 'node:crypto';

import { z } from 'zod';

export interface FacebookSettings {
  appId: string;
  appSecret: string;
  dialogUrl?: string;
  graphUrl?: string;
}

export interface Facebook {
  /** What the app needs to open the consent dialog. */
  login: { appId: string; dialogUrl: string };
  /** Null unless this is a live user token issued to our app. Rejects if Facebook cannot say. */
  ownerOf(accessToken: string, now: Date): Promise<{ id: string; name?: string } | null>;
}

const VERSION = 'v23.0';
/** For both calls together, which keeps the answer within the app's own 15 s. */
const TIMEOUT_MS = 10_000;

const tokenReport = z.object({
  data: z
    .object({
      is_valid: z.boolean(),
      app_id: z.string(),
      type: z.string(),
      user_id: z.string(),
      expires_at: z.number(),
    })
    .partial(),
});
const person = z.object({ id: z.string().min(1), name: z.string().optional() });

/** Graph's codes for another app's token (100) and for a malformed or dead one (190). */
const badToken = z.object({ error: z.object({ code: z.literal([100, 190]) }) });

export function createFacebook({
  appId,
  appSecret,
  dialogUrl = `https://www.facebook.com/${VERSION}/dialog/oauth`,
  graphUrl = `https://graph.facebook.com/${VERSION}`,
}: FacebookSettings): Facebook {
  async function graph<Answer>(
    path: string,
    query: Record<string, string>,
    answer: z.ZodType<Answer>,
    signal: AbortSignal,
  ): Promise<Answer | null> {
    const response = await fetch(`${graphUrl}/${path}?${new URLSearchParams(query)}`, { signal, redirect: 'error' });
    const body: unknown = await response.json();
    if (response.ok) return answer.parse(body);
    if (badToken.safeParse(body).success) return null;
    throw new Error(`Facebook answered ${response.status} to ${path}`);
  }

  return {
    login: { appId, dialogUrl },

    async ownerOf(accessToken, now) {
      const signal = AbortSignal.timeout(TIMEOUT_MS);
      const asApp = { input_token: accessToken, access_token: `${appId}|${appSecret}` };
      const token = (await graph('debug_token', asApp, tokenReport, signal))?.data;
      if (!token?.is_valid || token.app_id !== appId || token.type !== 'USER') return null;
      // Zero means that it never expires.
      if (token.expires_at && token.expires_at * 1000 <= now.getTime()) return null;

      const proof = createHmac('sha256', appSecret).update(accessToken).digest('hex');
      const asUser = { fields: 'id,name', access_token: accessToken, appsecret_proof: proof };
      const owner = await graph('me', asUser, person, signal);
      return owner?.id === token.user_id ? owner : null;
    },
  };
}
