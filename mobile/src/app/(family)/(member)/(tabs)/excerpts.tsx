export { ExcerptsScreen as default } from '../../../../features/excerpts/excerpts-screen.tsx';
