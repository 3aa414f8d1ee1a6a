export { BadgesScreen as default } from '../../../features/growth/badges-screen.tsx';
