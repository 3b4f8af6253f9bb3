export { NotEnoughCreditsSheet as default } from '../../features/billing/not-enough-credits-sheet.tsx';
