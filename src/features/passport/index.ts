export { BoxScoreSection } from './components/box-score-section';
export { CountList } from './components/lists/count-list';
export { LoadingCover } from './components/overview/loading-cover';
export { PassportOverview } from './components/overview/passport-overview';
export { SubjectPage } from './components/pages/subject-page';
export { useDeletionWarning } from './hooks/use-deletion-warning';
export { usePassport, type PassportScope } from './hooks/use-passport';
export { useStampBanner } from './hooks/use-stamp-banner';
export type { PassportLinks, SubjectKind } from './links';
