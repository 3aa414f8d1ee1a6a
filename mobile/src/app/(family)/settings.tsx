export { SettingsScreen as default } from '../../features/me/me-screen.tsx';
