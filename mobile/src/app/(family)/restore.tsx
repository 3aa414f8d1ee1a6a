export { RestoreScreen as default } from '../../features/me/backups/restore-screen.tsx';
