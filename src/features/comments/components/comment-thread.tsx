import Trash from 'lucide-react-native/icons/trash';
import { Pressable, View } from 'react-native';

import { Avatar } from '@/components/commons/badges';
import { InlineAsyncContent } from '@/components/commons/states';
import { Button, IconButton } from '@/components/ui/button';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useFeedback } from '@/context/feedback-context';
import { useSession } from '@/context/session-context';
import { useUserById } from '@/context/user-queries';
import type { Comment, GameLog } from '@/entities';
import { formatElapsedTime } from '@/lib/format';
import { useNow } from '@/lib/hooks/use-now';

import { useCommentDeletion, useCommentThread } from '../hooks/use-comment-thread';

function CommentRow({
  comment,
  now,
  onOpenUser,
}: {
  comment: Comment;
  now: number;
  onOpenUser(userId: string): void;
}) {
  const { userId } = useSession();
  const { requestConfirmation } = useFeedback();
  const { data: author } = useUserById(comment.userId);
  const deletion = useCommentDeletion();

  async function confirmDeletion(): Promise<void> {
    if (
      await requestConfirmation({
        title: 'Delete this comment?',
        message: "This can't be undone.",
        confirmLabel: 'Delete',
      })
    ) {
      deletion.mutate(comment);
    }
  }

  return (
    <View className={`flex-row gap-2 py-1 ${deletion.isPending ? 'opacity-40' : 'opacity-100'}`}>
      <Pressable
        role="button"
        aria-label={`Open ${author?.displayName ?? 'profile'}`}
        onPress={() => onOpenUser(comment.userId)}
        className="h-11 w-11 active:opacity-60"
      >
        {author && <Avatar user={author} />}
      </Pressable>
      <View className="flex-1">
        <Text variant="label" tone="strong">
          {author?.displayName} <Text variant="caption">{formatElapsedTime(comment.createdAt, now)}</Text>
        </Text>
        <Text selectable>{comment.body}</Text>
      </View>
      {[comment.userId, comment.logOwnerId].includes(userId) && (
        <IconButton icon={Trash} color="muted" label="Delete comment" onPress={confirmDeletion} />
      )}
    </View>
  );
}

export function CommentThread({ log, onOpenUser }: { log: GameLog; onOpenUser(userId: string): void }) {
  const thread = useCommentThread(log);
  const now = useNow();
  return (
    <Section title="Comments">
      {thread.hasNextPage && (
        <Button
          variant="link"
          label="Show earlier comments"
          isLoading={thread.isFetchingNextPage}
          onPress={thread.fetchNextPage}
        />
      )}
      <InlineAsyncContent result={thread} subject="Comments">
        {(comments) =>
          comments.length === 0 ? (
            <Text variant="caption">No comments yet.</Text>
          ) : (
            comments.map((comment) => (
              <CommentRow key={comment.id} comment={comment} now={now} onOpenUser={onOpenUser} />
            ))
          )
        }
      </InlineAsyncContent>
    </Section>
  );
}
