export { SavedCallScreen as default } from '../../results/calls/saved-call-screen.tsx';
