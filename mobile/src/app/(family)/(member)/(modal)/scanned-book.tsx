export { ScannedBookScreen as default } from '../../../../features/scan/list/scanned-book-screen.tsx';
