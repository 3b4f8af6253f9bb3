import { BalanceChip } from '../account/balance-chip.tsx';
import { ConnectionBanner } from '../account/connection-banner.tsx';
import { Screen, type ScreenProps } from '../ui/screen.tsx';

/** A screen that can spend: it shows the balance, and says when the tools are out of reach. */
export function ToolScreen({ children, ...props }: Omit<ScreenProps, 'headerEnd'>) {
  return (
    <Screen {...props} headerEnd={<BalanceChip />}>
      <ConnectionBanner />
      {children}
    </Screen>
  );
}
