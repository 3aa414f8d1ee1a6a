export { JourneyScreen as default } from '../../../features/growth/journey-screen.tsx';
