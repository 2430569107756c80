import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import { useState } from 'react';
import { View } from 'react-native';

import { AsyncContent, EmptyState } from '@/components/commons/states';
import { UserRow } from '@/components/commons/user-row';
import { ListBody } from '@/components/ui/scrolling';
import { SearchField } from '@/components/ui/text-field';

import { usePeopleSearch } from '../hooks/use-people';

export function PeopleSearch({ onOpenUser }: { onOpenUser(userId: string): void }) {
  const [text, setText] = useState('');
  const results = usePeopleSearch(text);
  return (
    <>
      <View className="px-4 pt-2">
        <SearchField
          autoFocus
          label="Search by handle or name"
          placeholder="Handle or name"
          value={text}
          onChangeText={setText}
        />
      </View>
      {text.trim() === '' ? (
        <EmptyState
          icon={UserRoundSearch}
          title="Who do you go to games with?"
          hint="Type a friend's name or @handle."
        />
      ) : (
        <AsyncContent result={results}>
          {(users) => (
            <ListBody
              data={users}
              renderItem={({ item }) => <UserRow user={item} onOpenUser={onOpenUser} />}
              ListEmptyComponent={
                <EmptyState
                  icon={UserRoundSearch}
                  title="No fans found"
                  hint="Check the spelling, or ask them for their handle."
                />
              }
            />
          )}
        </AsyncContent>
      )}
    </>
  );
}
