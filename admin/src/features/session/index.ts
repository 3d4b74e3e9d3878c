export { PasswordForm } from './components/PasswordForm';
export { SessionGate } from './components/SessionGate';
export { SignOutButton } from './components/SignOutButton';
