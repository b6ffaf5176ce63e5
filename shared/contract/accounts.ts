import { z } from 'zod';

import { toE164 } from '../phone';
import { RULES } from '../rules';
import { endpoint } from './endpoint';
import { label, paymentMethod, problem, text, timestamp } from './fields';

export const phoneInput = z
  .string(problem('phone'))
  .max(40, problem('phone'))
  .transform((typed) => toE164(typed))
  .pipe(z.string(problem('phone')));

export const codeInput = z
  .string(problem('code'))
  .overwrite((typed) => typed.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${RULES.codeLength}}$`), problem('code'));

export const nameInput = text(2, 50, 'name');

/** Blank clears the address. */
export const emailInput = z
  .string(problem('email'))
  .trim()
  .toLowerCase()
  .nullable()
  .transform((typed) => typed || null)
  .pipe(z.email(problem('email')).max(254, problem('email')).nullable());

export const user = z.object({
  id: z.string(),
  /** Grows with every change, so that the app can tell a late answer from a new one. */
  version: z.number(),
  phone: z.string().nullable(),
  facebookId: z.string().nullable(),
  /** Empty until Profile setup is done. */
  name: z.string(),
  /** What Facebook calls the person, to prefill Profile setup. */
  suggestedName: z.string().nullable(),
  email: z.string().nullable(),
  photoUrl: z.string().nullable(),
  defaultPayment: paymentMethod,
  pushToken: z.string().nullable(),
  createdAt: timestamp,
  deletedAt: timestamp.nullable(),
});
export type User = z.output<typeof user>;

export const profileChanges = z
  .object({ name: nameInput, email: emailInput, defaultPayment: paymentMethod, pushToken: label.nullable() })
  .partial();
export type ProfileChanges = z.output<typeof profileChanges>;

const session = z.object({ token: z.string(), isNewUser: z.boolean() });
export type Session = z.output<typeof session>;

export const accountsApi = {
  requestCode: endpoint({
    method: 'POST',
    path: '/auth/otp/request',
    role: 'anyone',
    summary: 'Send a sign-in code by SMS',
    body: z.object({ phone: phoneInput }),
    response: z.object({ resendAfterSec: z.number() }),
  }),
  verifyCode: endpoint({
    method: 'POST',
    path: '/auth/otp/verify',
    role: 'anyone',
    summary: 'Trade a sign-in code for a token',
    body: z.object({ phone: phoneInput, code: codeInput }),
    response: session,
  }),
  signInWithFacebook: endpoint({
    method: 'POST',
    path: '/auth/facebook',
    role: 'anyone',
    summary: 'Trade a Facebook access token for a token',
    body: z.object({ accessToken: z.string().regex(/^[\x21-\x7e]{1,2048}$/) }),
    response: session,
  }),
  signOut: endpoint({ method: 'POST', path: '/auth/sign-out', role: 'passenger', summary: 'Revoke this token' }),
  getProfile: endpoint({ method: 'GET', path: '/me', role: 'passenger', summary: 'Read the profile', response: user }),
  updateProfile: endpoint({
    method: 'PATCH',
    path: '/me',
    role: 'passenger',
    summary: 'Change the profile',
    body: profileChanges,
    response: user,
  }),
  deleteAccount: endpoint({ method: 'DELETE', path: '/me', role: 'passenger', summary: 'Anonymise the account' }),
  setPhoto: endpoint({
    method: 'PUT',
    path: '/me/photo',
    role: 'passenger',
    summary: 'Replace the profile photo',
    upload: 'image/*',
    response: user,
  }),
  removePhoto: endpoint({
    method: 'DELETE',
    path: '/me/photo',
    role: 'passenger',
    summary: 'Remove the profile photo',
    response: user,
  }),
  getPhoto: endpoint({
    method: 'GET',
    path: '/photos/:id',
    role: 'anyone',
    summary: 'A profile photo, at the unguessable address that only its owner is told',
    download: 'image/jpeg',
  }),
};
