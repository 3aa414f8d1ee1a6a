export { PlanFormScreen as default } from '../../../../features/plans/plan-form-screen.tsx';
