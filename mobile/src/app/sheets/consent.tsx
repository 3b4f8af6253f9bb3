export { ConsentSheet as default } from '../../features/consent/consent-sheet.tsx';
