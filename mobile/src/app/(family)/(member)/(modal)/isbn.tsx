export { IsbnScreen as default } from '../../../../features/scan/camera/isbn-screen.tsx';
