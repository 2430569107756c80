import { useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/context/services-context';
import { useSession } from '@/context/session-context';
import { profileSchema, type ProfileValues } from '@/entities';
import { useForm } from '@/lib/hooks/use-form';
import { getUserQueryOptions } from '@/lib/shared-queries';

import { OWN_PROFILE_KEY } from './use-own-profile';

const NEW_PROFILE: ProfileValues = { handle: '', displayName: '', favoriteTeamIds: [], privacy: 'followers' };

export type ProfileFormState = ReturnType<typeof useProfileForm>;

export function useProfileForm(initialValues = NEW_PROFILE) {
  const services = useServices();
  const { userId } = useSession();
  const queryClient = useQueryClient();
  const form = useForm(initialValues);

  function saveProfile(onSaved?: () => void): Promise<void> {
    return form.submitForm(profileSchema, async (values) => {
      const user = await services.profiles.saveProfile(userId, values);
      await queryClient.cancelQueries({ queryKey: OWN_PROFILE_KEY });
      queryClient.setQueryData(OWN_PROFILE_KEY, user);
      queryClient.setQueryData(getUserQueryOptions(services, userId).queryKey, user);
      onSaved?.();
    });
  }

  return { ...form, saveProfile };
}
