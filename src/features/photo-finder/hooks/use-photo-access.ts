import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/context/services-context';

const PHOTO_ACCESS_KEY = ['photo-access'];

/** The photo library permission. It is rechecked whenever the app returns to the foreground. */
export function usePhotoAccess() {
  const { cameraRoll } = useServices();
  const queryClient = useQueryClient();
  const access = useQuery({
    queryKey: PHOTO_ACCESS_KEY,
    queryFn: () => cameraRoll.getAccess(),
    staleTime: 0,
    gcTime: 0,
  });
  const request = useMutation({
    mutationFn: () => cameraRoll.requestAccess(),
    // Android can ask again after a refusal, but the user has just refused.
    onSuccess: (result) =>
      queryClient.setQueryData(PHOTO_ACCESS_KEY, result === 'undetermined' ? 'denied' : result),
  });
  const settings = useMutation({
    mutationFn: () => cameraRoll.openSettings(),
    onSettled: () => access.refetch(),
  });
  return { access, requestAccess: () => request.mutate(), openSettings: () => settings.mutate() };
}
