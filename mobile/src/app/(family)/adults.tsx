export { AdultsScreen as default } from '../../features/me/adults/adults-screen.tsx';
