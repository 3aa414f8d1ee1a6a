export { ScannedListScreen as default } from '../../../../features/scan/list/scanned-list-screen.tsx';
