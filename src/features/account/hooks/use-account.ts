import { useMutation, useQuery } from '@tanstack/react-query';
import * as z from 'zod';

import { useServices } from '@/context/services-context';
import { useSession } from '@/context/session-context';
import { newPasswordSchema } from '@/entities';
import { useForm } from '@/lib/hooks/use-form';

export function useAccountEmail() {
  const { accounts } = useServices();
  return useQuery({ queryKey: ['account-email'], queryFn: () => accounts.getEmail() });
}

export function usePasswordForm(onSaved: () => void) {
  const { accounts } = useServices();
  const form = useForm({ password: '' });
  const savePassword = () =>
    form.submitForm(z.object({ password: newPasswordSchema }), ({ password }) =>
      accounts.setPassword(password).then(onSaved),
    );
  return { ...form, savePassword };
}

export function useAccountDeletion() {
  const { accounts } = useServices();
  const { logStore, storage } = useSession();
  return useMutation({
    mutationFn: async () => {
      await logStore.pauseSync();
      try {
        // Files go first, because a remote MediaStore needs the account's credentials.
        await logStore.removeAllPhotoFiles();
        await accounts.deleteAccount();
      } catch (error) {
        logStore.resumeSync();
        throw error;
      }
      await storage.removeAllRecords();
    },
  });
}
