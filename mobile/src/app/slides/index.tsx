export { SlidesScreen as default } from '../../features/slides/slides-screen.tsx';
