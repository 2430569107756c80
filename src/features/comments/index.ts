export { CommentBox } from './components/comment-box';
export { CommentThread } from './components/comment-thread';
export { useCommentDraft } from './hooks/use-comment-thread';
