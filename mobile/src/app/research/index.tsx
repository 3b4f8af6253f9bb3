export { ResearchScreen as default } from '../../features/research/research-screen.tsx';
