export { ExportSheet as default } from '../../results/export/export-sheet.tsx';
