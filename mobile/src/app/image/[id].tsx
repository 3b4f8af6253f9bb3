export { SavedImageScreen as default } from '../../features/image/image-result.tsx';
