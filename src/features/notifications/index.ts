export { NotificationList } from './components/notification-list';
export { useHasUnreadNotifications } from './hooks/use-notification-feed';
