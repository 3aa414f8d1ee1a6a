export { BackupsScreen as default } from '../../features/me/backups/backups-screen.tsx';
