export { SolveScreen as default } from '../features/solve/solve-screen.tsx';
