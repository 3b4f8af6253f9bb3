export { ReadingVoiceScreen as default } from '../features/settings/reading-voice-screen.tsx';
