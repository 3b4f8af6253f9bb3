export { AppStack as default } from '../features/shell/app-stack.tsx';
export { CrashScreen as ErrorBoundary } from '../features/shell/crash-screen.tsx';

// A link that opens the app on a tool still has Home to go back to.
export const unstable_settings = { anchor: '(tabs)' };
