export { DayPicker } from './components/day-picker';
export { SeasonChecklist } from './components/season-checklist';
export { SubjectSearch } from './components/subject-search';
export { useCurrentGames, type SeasonSubject } from './hooks/use-schedules';
export { useSeasonSelection } from './hooks/use-season-selection';
