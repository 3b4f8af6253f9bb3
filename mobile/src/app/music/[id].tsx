export { SavedMusicScreen as default } from '../../features/music/music-result.tsx';
