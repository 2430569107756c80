import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState } from 'react';

import { getErrorCode } from '@/api/repositories/interfaces';
import { Button } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/field';
import { Notice } from '@/components/ui/notice';
import { ScrollBody } from '@/components/ui/scrolling';
import { MINUTE_MS } from '@/entities';
import { getOptionalErrorMessage } from '@/lib/error-messages';
import { useNow } from '@/lib/hooks/use-now';

import { IdentityCheck } from './identity-check';
import { useAccountDeletion } from '../hooks/use-account';

/** Below Firebase's five minutes, so that photos are not removed ahead of a deletion that it would refuse. */
const CONFIRMATION_TTL_MS = 3 * MINUTE_MS;

export function AccountDeletion() {
  const deletion = useAccountDeletion();
  const [confirmedAt, setConfirmedAt] = useState(0);
  const isConfirmed =
    useNow() < confirmedAt + CONFIRMATION_TTL_MS && getErrorCode(deletion.error) !== 'recent-login-required';

  function handleConfirmed(): void {
    deletion.reset();
    setConfirmedAt(Date.now());
  }

  return (
    <ScrollBody>
      <Notice
        tone="danger"
        icon={CircleAlert}
        message="This removes your passport, logs, photos, comments, follows and tags, and frees your handle. It can't be undone."
      />
      {isConfirmed ? (
        <Button
          variant="danger"
          label="Delete my account for good"
          isLoading={deletion.isPending}
          onPress={deletion.mutate}
        />
      ) : (
        <IdentityCheck onConfirmed={handleConfirmed} />
      )}
      <ErrorText message={getOptionalErrorMessage(deletion.error)} />
    </ScrollBody>
  );
}
