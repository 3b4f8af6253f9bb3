export { BrowserScreen as default } from '../features/browser/browser-screen.tsx';
