export { SavedResearchScreen as default } from '../../features/research/research-screen.tsx';
