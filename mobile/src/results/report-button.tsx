import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { reportStatusOf } from '../storage/reports.ts';
import { useLocalQuery } from '../storage/use-local-query.ts';
import { Badge } from '../ui/badge.tsx';
import { IconButton } from '../ui/icon-button.tsx';

interface ReportButtonProps {
  job: { id: string; itemId: string };
  captioned?: boolean;
}

export function useReportStatus(jobId: string) {
  return useLocalQuery(['report', jobId], (sql) => reportStatusOf(sql, jobId));
}

export function ReportedBadge() {
  const { t } = useTranslation();
  return <Badge hue="speak" label={t('report.badge')} />;
}

/** Opens the Report sheet, and gives way to the badge once the result has been reported. */
export function ReportButton({ job, captioned }: ReportButtonProps) {
  const { t } = useTranslation();
  const status = useReportStatus(job.id);
  if (status) return <ReportedBadge />;
  return (
    <IconButton
      icon={Flag}
      label={t('report.action')}
      captioned={captioned}
      onPress={() => router.push(`/sheets/report?jobId=${job.id}&itemId=${job.itemId}`)}
    />
  );
}
