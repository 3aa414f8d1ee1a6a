export { MemberLayout as default } from '../../../shell/member-layout.tsx';
export const unstable_settings = { anchor: '(tabs)' };
