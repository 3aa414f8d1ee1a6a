export { BookFormScreen as default } from '../../../../features/shelf/form/book-form-screen.tsx';
