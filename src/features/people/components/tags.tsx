import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useState } from 'react';

import { Avatar } from '@/components/commons/badges';
import { MultiSelectSheet, SelectedChips, type SelectOption } from '@/components/commons/multi-select';
import { InlineAsyncContent } from '@/components/commons/states';
import { UserRow } from '@/components/commons/user-row';
import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { RowSection } from '@/components/ui/section';
import { useSession } from '@/context/session-context';
import { useUsersByIds } from '@/context/user-queries';
import { MAX_TAG_COUNT, type GameLog, type User } from '@/entities';

import { useTaggableUsers, useVisibleTags } from '../hooks/use-people';

interface TagsFieldProps {
  selectedIds: string[];
  onChange(userIds: string[]): void;
}

function toSelectOption(user: User): SelectOption {
  return {
    id: user.id,
    title: user.displayName,
    subtitle: `@${user.handle}`,
    leading: <Avatar user={user} />,
  };
}

function TagSheet(props: TagsFieldProps & { onClose(): void }) {
  const users = useTaggableUsers();
  return (
    <MultiSelectSheet
      title="Tag people"
      searchLabel="Search your friends"
      emptyHint="You can tag people you follow, and people who follow you."
      options={{ ...users, data: users.data?.map(toSelectOption) }}
      maxCount={MAX_TAG_COUNT}
      {...props}
    />
  );
}

export function TagsField(props: TagsFieldProps) {
  const [isOpen, setIsOpen] = useState(false);
  const { data: users } = useUsersByIds(props.selectedIds);
  // A deleted or unloaded user still gets a chip, so that their tag can be removed.
  const chips = props.selectedIds.map((id) => ({
    id,
    title: users?.find((user) => user.id === id)?.displayName ?? 'A fan',
    leading: null,
  }));
  return (
    <Field label="With">
      <SelectedChips options={chips} {...props} />
      <Button variant="outline" icon={UserRoundPlus} label="Tag people" onPress={() => setIsOpen(true)} />
      {isOpen && <TagSheet {...props} onClose={() => setIsOpen(false)} />}
    </Field>
  );
}

export function TaggedPeople({ log, onOpenUser }: { log: GameLog; onOpenUser(userId: string): void }) {
  const { userId } = useSession();
  const { users, hideOwnTag, isHiding } = useVisibleTags(log);
  if (users.data?.length === 0) return null;
  return (
    <RowSection title="With">
      <InlineAsyncContent result={users} subject="Tagged fans">
        {(taggedUsers) =>
          taggedUsers.map((user) => (
            <UserRow
              key={user.id}
              user={user}
              onOpenUser={onOpenUser}
              actions={
                user.id === userId && (
                  <Button variant="link" label="Remove tag" isLoading={isHiding} onPress={hideOwnTag} />
                )
              }
            />
          ))
        }
      </InlineAsyncContent>
    </RowSection>
  );
}
