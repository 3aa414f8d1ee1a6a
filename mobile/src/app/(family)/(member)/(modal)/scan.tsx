export { ScanScreen as default } from '../../../../features/scan/camera/scan-screen.tsx';
