export { FirstProfileScreen as default } from '../../features/profiles/profile-picker-screen.tsx';
