export { ReportSheet as default } from '../../features/report/report-sheet.tsx';
