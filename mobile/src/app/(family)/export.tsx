export { ExportScreen as default } from '../../features/me/export/export-screen.tsx';
