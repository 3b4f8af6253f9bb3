export { RecordingScreen as default } from '../../features/transcribe/recording-screen.tsx';
