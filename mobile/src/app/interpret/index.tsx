export { InterpretScreen as default } from '../../features/interpret/interpret-screen.tsx';
