export { SavedDeckScreen as default } from '../../features/slides/slides-screen.tsx';
