export { RefusalsScreen as default } from '../../../features/me/refusals/refusals-screen.tsx';
