export { ImageScreen as default } from '../../features/image/image-screen.tsx';
