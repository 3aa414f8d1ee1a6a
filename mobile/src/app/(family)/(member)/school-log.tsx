export { SchoolLogScreen as default } from '../../../features/school-log/school-log-screen.tsx';
