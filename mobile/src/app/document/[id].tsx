export { SavedDocumentScreen as default } from '../../features/document/document-screen.tsx';
