export { TranscribeScreen as default } from '../../features/transcribe/transcribe-screen.tsx';
