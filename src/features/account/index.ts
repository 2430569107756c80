export { AboutContent } from './components/about-content';
export { AccountDeletion } from './components/account-deletion';
export { PasswordForm } from './components/password-form';
export { ProfileForm } from './components/profile-form';
export { Welcome } from './components/welcome';
export { useConfirmedSignOut } from './hooks/use-confirmed-sign-out';
export { useOwnProfile } from './hooks/use-own-profile';
export { useProfileForm } from './hooks/use-profile-form';
