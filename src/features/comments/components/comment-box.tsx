import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/field';
import { Footer } from '@/components/ui/scrolling';
import { Input, LengthCounter } from '@/components/ui/text-field';
import { MAX_COMMENT_LENGTH } from '@/entities';
import { getOptionalErrorMessage } from '@/lib/error-messages';

import type { CommentDraft } from '../hooks/use-comment-thread';

export function CommentBox({ draft, onPosted }: { draft: CommentDraft; onPosted(): void }) {
  const { value, error, onChangeText } = draft.bindField('body');
  return (
    <Footer>
      <ErrorText message={error ?? getOptionalErrorMessage(draft.submitError)} />
      <LengthCounter text={value} limit={MAX_COMMENT_LENGTH} />
      <View className="flex-row items-end gap-2">
        <Input
          multiline
          aria-label="Add a comment"
          placeholder="Add a comment"
          value={value}
          onChangeText={onChangeText}
          numberOfLines={value === '' ? 1 : undefined}
          maxFontSizeMultiplier={1.3}
          className="max-h-28 flex-1 pt-[11px]"
        />
        <Button
          label="Post"
          isDisabled={value.trim() === ''}
          isLoading={draft.isSubmitting}
          onPress={() => draft.postComment(onPosted)}
        />
      </View>
    </Footer>
  );
}
