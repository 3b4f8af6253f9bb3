export { DocumentScreen as default } from '../../features/document/document-screen.tsx';
