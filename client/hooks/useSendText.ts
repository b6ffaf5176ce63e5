import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { describeProblem, repeatIfUnanswered } from '@/lib/failure';

import { useIsOnline } from './useStore';

interface TextForm {
  field: { value: string; onChangeText: (text: string) => void; error: string | undefined };
  button: { onPress: () => void; busy: boolean; disabled: boolean };
  failure: unknown;
}

/**
 * A text field and its send button. The text is cleared only once the server has it.
 * `send` must be safe to repeat: after a lost answer, sending again is how the server is asked.
 */
export function useSendText(
  schema: z.ZodType,
  send: (text: string) => Promise<{ error?: unknown }>,
  onSent: () => void,
): TextForm {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [hasTried, setHasTried] = useState(false);
  const [outcome, setOutcome] = useState<{ busy: boolean; failure?: unknown }>({ busy: false });
  const problem = describeProblem(schema, text, t);

  const submit = async (): Promise<void> => {
    setHasTried(true);
    if (problem) return;
    setOutcome({ busy: true });
    const { error } = await repeatIfUnanswered(() => send(text));
    setOutcome({ busy: false, failure: error });
    if (error) return;
    setText((current) => (current === text ? '' : current));
    setHasTried(false);
    onSent();
  };

  return {
    field: { value: text, onChangeText: setText, error: hasTried ? problem : undefined },
    button: { onPress: () => void submit(), busy: outcome.busy, disabled: !useIsOnline() },
    failure: outcome.failure,
  };
}
