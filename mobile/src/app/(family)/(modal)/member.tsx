export { MemberFormScreen as default } from '../../../features/profiles/member-form-screen.tsx';
