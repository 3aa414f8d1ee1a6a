export { ProgressScreen as default } from '../../../features/home/progress-screen.tsx';
