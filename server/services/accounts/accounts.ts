import type { Chore } from '../chores';
import type { Context } from '../context';
import { type Codes, createCodes } from './codes';
import { deleteAccount } from './deletion';
import { createPhotos, type Photos } from './photos';
import { createProfiles, type Profiles } from './profiles';
import { createSessions, type Sessions } from './sessions';
import { createSignIn, type SignIn } from './signIn';

export interface AccountServices {
  codes: Codes;
  signIn: SignIn;
  sessions: Sessions;
  profiles: Profiles;
  photos: Photos;
  deleteAccount(userId: string): Promise<void>;
}

const HOUR_MS = 60 * 60 * 1000;

export function createAccounts(context: Context): { services: AccountServices; chores: Chore[] } {
  const codes = createCodes(context);
  const sessions = createSessions(context);
  return {
    services: {
      codes,
      sessions,
      signIn: createSignIn(context, codes, sessions),
      profiles: createProfiles(context),
      photos: createPhotos(context),
      deleteAccount: (userId) => deleteAccount(context, userId),
    },
    chores: [{ name: 'forget idle numbers', everyMs: HOUR_MS, run: codes.forgetIdleNumbers }],
  };
}
