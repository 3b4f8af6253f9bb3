export { LanguageSheet as default } from '../../features/interpret/language-sheet.tsx';
