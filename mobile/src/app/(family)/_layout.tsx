export { FamilyLayout as default } from '../../shell/family-layout.tsx';
