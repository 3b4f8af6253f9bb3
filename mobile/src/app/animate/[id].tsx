export { SavedVideoScreen as default } from '../../features/animate/video-result.tsx';
