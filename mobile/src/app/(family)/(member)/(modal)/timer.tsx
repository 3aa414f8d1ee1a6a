export { TimerScreen as default } from '../../../../features/check-in/timer/timer-screen.tsx';
