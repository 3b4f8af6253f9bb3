export { PaywallScreen as default } from '../features/billing/paywall-screen.tsx';
