export { FamilyLayout as default } from '../../shell/family-layout.tsx';
export const unstable_settings = { anchor: '(member)' };
