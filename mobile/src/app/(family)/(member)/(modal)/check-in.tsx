export { CheckInScreen as default } from '../../../../features/check-in/editor/check-in-screen.tsx';
