import { useState } from 'react';
import * as z from 'zod';

import { getErrorCode } from '@/api/repositories/interfaces';
import { useServices } from '@/context/services-context';
import { emailSchema, signInCodeSchema } from '@/entities';
import { getErrorMessage } from '@/lib/error-messages';
import { useForm } from '@/lib/hooks/use-form';

const emailStepSchema = z.object({ email: emailSchema });
const codeStepSchema = emailStepSchema.extend({ code: signInCodeSchema });
const passwordStepSchema = emailStepSchema.extend({ password: z.string().min(1, 'Enter your password') });

function getSignInErrorMessage(error: unknown): string {
  return getErrorCode(error) === 'offline'
    ? "We can't reach Grandstamp right now. Check your connection and try again."
    : getErrorMessage(error);
}

export function useCredentialsForm(initialEmail: string, onSignedIn?: () => void) {
  const { accounts } = useServices();
  const form = useForm({ email: initialEmail, code: '', password: '' });
  const [step, setStep] = useState<'email' | 'code' | 'password'>('email');
  const [isCodeResent, setIsCodeResent] = useState(false);

  function goToStep(nextStep: typeof step): void {
    form.setValue('code', '');
    setStep(nextStep);
  }

  return {
    ...form,
    step,
    goToStep,
    isCodeResent,
    errorMessage: form.submitError ? getSignInErrorMessage(form.submitError) : undefined,
    sendCode: () =>
      form.submitForm(emailStepSchema, async ({ email }) => {
        await accounts.sendCode(email);
        setIsCodeResent(step === 'code');
        goToStep('code');
      }),
    submitCode: () =>
      form.submitForm(codeStepSchema, ({ email, code }) =>
        accounts.signInWithCode(email, code).then(onSignedIn),
      ),
    submitPassword: () =>
      form.submitForm(passwordStepSchema, ({ email, password }) =>
        accounts.signInWithPassword(email, password).then(onSignedIn),
      ),
  };
}
