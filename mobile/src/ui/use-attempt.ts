import { useTranslation } from 'react-i18next';
import { requiredContext } from './required-context.ts';
import { useToast } from './toast.tsx';

export const [ReportErrorContext, useReportError] =
  requiredContext<(error: unknown) => void>('Error reporting');

/** Gives a function that runs an action and, if it throws, tells the user and reports the error. */
export function useAttempt(): (action: () => unknown) => void {
  const { t } = useTranslation();
  const toast = useToast();
  const reportError = useReportError();

  async function attempt(action: () => unknown) {
    try {
      await action();
    } catch (error) {
      toast(t('common.actionFailed'));
      reportError(error);
    }
  }

  return (action) => void attempt(action);
}
