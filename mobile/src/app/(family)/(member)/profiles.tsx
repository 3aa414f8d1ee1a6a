export { SwitchProfileScreen as default } from '../../../features/profiles/profile-picker-screen.tsx';
