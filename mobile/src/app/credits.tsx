export { CreditsScreen as default } from '../features/billing/credits-screen.tsx';
