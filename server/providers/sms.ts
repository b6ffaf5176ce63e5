export interface SmsSender {
  /** Resolves once the gateway has taken the message. `to` is in E.164 form. */
  send(to: string, text: string): Promise<void>;
}

const TIMEOUT_MS = 10_000;

/** Any gateway that sends on a GET, as Kannel's `sendsms` does. `{to}` and `{text}` in the template are filled in. */
export function createSmsGateway(urlTemplate: string): SmsSender {
  return {
    async send(to, text) {
      const url = urlTemplate.replaceAll('{to}', encodeURIComponent(to)).replaceAll('{text}', encodeURIComponent(text));
      const response = await fetch(url, { signal: AbortSignal.timeout(TIMEOUT_MS), redirect: 'error' });
      await response.body?.cancel();
      if (!response.ok) throw new Error(`The SMS gateway answered ${response.status}`);
    },
  };
}
