import { record, type Wallet } from './wallet.ts';

export function addPack(wallet: Wallet, credits: number): void {
  record(wallet, 'pack', { pack: credits });
  collectPackDebt(wallet);
}

/** Takes back a refunded pack. What has been spent of it is owed, and no balance goes negative. */
export function removePack(wallet: Wallet, credits: number): void {
  wallet.packDebt += credits;
  collectPackDebt(wallet);
}

export function collectPackDebt(wallet: Wallet): void {
  const collected = Math.min(wallet.packDebt, wallet.packRemaining);
  wallet.packDebt -= collected;
  record(wallet, 'pack', { pack: -collected });
}
