import { useTranslation } from 'react-i18next';
import { BalanceChip } from '../../account/balance-chip.tsx';
import { ConnectionBanner } from '../../account/connection-banner.tsx';
import { ScrollColumn, TabScreen } from '../../ui/screen.tsx';
import { AccountNotices } from './account-notices.tsx';
import { Activity } from './activity.tsx';
import { PromptBar } from './prompt-bar.tsx';
import { ToolGroup } from './tool-group.tsx';

export function HomeScreen() {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('home.title')} headerEnd={<BalanceChip />}>
      <ConnectionBanner />
      <ScrollColumn>
        <AccountNotices />
        <PromptBar />
        <ToolGroup title={t('home.ask')} tools={['chat', 'solve', 'study', 'research']} />
        <ToolGroup title={t('home.create')} tools={['image', 'edit', 'animate', 'music']} />
        <ToolGroup title={t('home.write')} tools={['slides', 'document']} />
        <ToolGroup title={t('home.speak')} tools={['voice', 'interpret', 'transcribe']} />
      </ScrollColumn>
      <Activity />
    </TabScreen>
  );
}
