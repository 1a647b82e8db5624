export { default } from '../screens/shell/AppShell';
export { default as ErrorBoundary } from '../screens/shell/CrashScreen';

export const unstable_settings = { anchor: '(tabs)' };
