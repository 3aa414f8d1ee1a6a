export { ExcerptScreen as default } from '../../../../features/excerpts/form/excerpt-screen.tsx';
