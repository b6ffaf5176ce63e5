import { refusalIn, repeatIfUnanswered } from '@/lib/failure';
import { serverNow } from '@/lib/serverTime';
import { signedIn } from '@/store/session';
import { signInApi, signInProgressed } from '@/store/signIn';

import { useAppDispatch } from './useStore';

interface Progress {
  busy: boolean;
  failure: unknown;
}

const inSeconds = (seconds = 0): number => serverNow() + seconds * 1000;

/** These two refusals are shown as countdowns rather than as errors. */
function countdownIn(error: unknown): { resendAt: number | null; lockedUntil: number | null } | null {
  const refusal = refusalIn(error);
  const end = inSeconds(refusal?.retryAfterSec);
  if (refusal?.code === 'locked') return { resendAt: null, lockedUntil: end };
  return refusal?.code === 'code_already_sent' ? { resendAt: end, lockedUntil: null } : null;
}

/** `request` says whether there is now a code to type or a lock to wait out. */
export function useRequestCode(): Progress & { request: (phone: string) => Promise<boolean> } {
  const dispatch = useAppDispatch();
  const [requestCode, outcome] = signInApi.useRequestCodeMutation();

  const request = async (phone: string): Promise<boolean> => {
    const { data, error } = await repeatIfUnanswered(() => requestCode(phone));
    const countdown = data ? { resendAt: inSeconds(data.resendAfterSec), lockedUntil: null } : countdownIn(error);
    if (countdown) dispatch(signInProgressed({ phone, ...countdown }));
    return countdown !== null;
  };
  return { request, busy: outcome.isLoading, failure: countdownIn(outcome.error) ? undefined : outcome.error };
}

/** `verify` says whether the code is spent. One that may not have reached the server is worth sending again. */
export function useVerifyCode(phone: string): Progress & { verify: (code: string) => Promise<boolean> } {
  const dispatch = useAppDispatch();
  const [verifyCode, outcome] = signInApi.useVerifyCodeMutation();

  const verify = async (code: string): Promise<boolean> => {
    const { data, error } = await verifyCode({ phone, code });
    const countdown = countdownIn(error);
    if (data) dispatch(signedIn(data.token));
    if (countdown) dispatch(signInProgressed(countdown));
    return !error || refusalIn(error)?.field === 'code';
  };
  return { verify, busy: outcome.isLoading, failure: outcome.error };
}
