export { AnimateScreen as default } from '../../features/animate/animate-screen.tsx';
