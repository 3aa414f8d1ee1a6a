export { BookScreen as default } from '../../../features/shelf/detail/book-screen.tsx';
