export { CreditsScreen as default } from '../../features/me/credits/credits-screen.tsx';
