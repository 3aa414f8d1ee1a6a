import { CrashScreen } from '../shell/crash-screen.tsx';

export { RootLayout as default } from '../shell/root-layout.tsx';
export const ErrorBoundary = CrashScreen;
export const unstable_settings = { screenErrorBoundary: CrashScreen };
