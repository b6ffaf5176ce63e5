import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeProblem, repeatIfUnanswered } from '@/lib/failure';
import { profileApi } from '@/store/profile';
import { emailInput, nameInput } from '@shared/contract/accounts';
import type { PaymentMethod } from '@shared/contract/fields';

import { useAppSelector, useIsOnline } from './useStore';

interface Values {
  name: string;
  email: string;
  defaultPayment: PaymentMethod;
}

export interface ProfileForm {
  values: Values;
  problems: { name?: string; email?: string };
  edit: (edits: Partial<Values>) => void;
  isEdited: boolean;
  button: { onPress: () => void; busy: boolean; disabled: boolean };
  failure: unknown;
}

/** Holds only what was edited, so that a refresh of the profile neither undoes typing nor is undone by a save. */
export function useProfileForm(onSaved?: () => void): ProfileForm {
  const { t } = useTranslation();
  const user = useAppSelector((state) => state.profile);
  const [update, { isLoading, error: failure }] = profileApi.useUpdateProfileMutation();
  const [edits, setEdits] = useState<Partial<Values>>(user?.name ? {} : { name: user?.suggestedName ?? '' });
  const [hasTried, setHasTried] = useState(false);

  const saved = { name: user?.name ?? '', email: user?.email ?? '', defaultPayment: user?.defaultPayment ?? 'cash' };
  const values = { ...saved, ...edits };
  const problems = {
    name: describeProblem(nameInput, values.name, t),
    email: describeProblem(emailInput, values.email, t),
  };

  const save = async (): Promise<void> => {
    setHasTried(true);
    if (problems.name || problems.email) return;
    const { error } = await repeatIfUnanswered(() => update(edits));
    if (error) return;
    setEdits((current) => (current === edits ? {} : current));
    onSaved?.();
  };

  return {
    values,
    problems: hasTried ? problems : {},
    edit: (more) => setEdits((current) => ({ ...current, ...more })),
    isEdited: JSON.stringify(values) !== JSON.stringify(saved),
    button: { onPress: () => void save(), busy: isLoading, disabled: !useIsOnline() },
    failure,
  };
}
