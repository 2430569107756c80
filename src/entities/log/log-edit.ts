import { MAX_PHOTO_COUNT, toLogContent, type LogContent } from './game-log';
import { removeDuplicates } from '../common/collections';

const TRACKED_FIELDS = ['seat', 'rating', 'note', 'isSpecial', 'taggedUserIds'] as const;

/** A change to a log. It records what the user touched, so that it can be applied to a newer version. */
export interface LogEdit {
  content: LogContent;
  editedFields: (typeof TRACKED_FIELDS)[number][];
  addedPhotoIds: string[];
  removedPhotoIds: string[];
}

export function createLogEdit(base: LogContent, content: LogContent): LogEdit {
  return {
    content,
    editedFields: TRACKED_FIELDS.filter(
      (field) => JSON.stringify(base[field]) !== JSON.stringify(content[field]),
    ),
    addedPhotoIds: content.photoIds.filter((id) => !base.photoIds.includes(id)),
    removedPhotoIds: base.photoIds.filter((id) => !content.photoIds.includes(id)),
  };
}

/** Keeps every field and photo of `current` that `edit` did not touch. Photos past the limit are dropped. */
export function applyLogEdit(current: LogContent | undefined, edit: LogEdit): LogContent {
  const { content, editedFields, addedPhotoIds, removedPhotoIds } = edit;
  const photoIds = removeDuplicates([...(current?.photoIds ?? []), ...addedPhotoIds]);
  return {
    ...toLogContent(current ?? content),
    ...Object.fromEntries(editedFields.map((field) => [field, content[field]])),
    status: content.status,
    photoIds: photoIds.filter((id) => !removedPhotoIds.includes(id)).slice(0, MAX_PHOTO_COUNT),
  };
}

/** Returns one edit with the effect of `first` followed by `second`. */
export function combineLogEdits(first: LogEdit | undefined, second: LogEdit): LogEdit {
  if (!first) return second;
  return {
    content: applyLogEdit(first.content, second),
    editedFields: removeDuplicates([...first.editedFields, ...second.editedFields]),
    addedPhotoIds: [...first.addedPhotoIds, ...second.addedPhotoIds],
    removedPhotoIds: [...first.removedPhotoIds, ...second.removedPhotoIds],
  };
}
