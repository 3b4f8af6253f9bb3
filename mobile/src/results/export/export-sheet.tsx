import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import Captions from 'lucide-react-native/icons/captions';
import FileCode from 'lucide-react-native/icons/file-code';
import FilePen from 'lucide-react-native/icons/file-pen';
import FileText from 'lucide-react-native/icons/file-text';
import Presentation from 'lucide-react-native/icons/presentation';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useDevice } from '../../device/device.ts';
import { safeFileName } from '../../exports/file-name.ts';
import { RowGroup } from '../../ui/card.tsx';
import { haptics } from '../../ui/haptics.ts';
import { Notice } from '../../ui/notice.tsx';
import { ActionRow } from '../../ui/row.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { useTheme } from '../../ui/theme.ts';
import { useExportOffer, type ExportFormat } from './offer-export.ts';
import { shareExport } from './share-export.ts';

const ICONS = {
  pdf: FileText,
  docx: FilePen,
  pptx: Presentation,
  md: FileCode,
  txt: FileText,
  srt: Captions,
};

// Each system words a full disk its own way, so the free space is the better witness.
const ROOM_FOR_ANY_EXPORT_BYTES = 20 * 1024 * 1024;

function Failure() {
  const { t } = useTranslation();
  const { files } = useDevice();
  const cause = files.freeBytes() < ROOM_FOR_ANY_EXPORT_BYTES ? 'noSpace' : 'failed';
  return (
    <Notice tone="error" title={t(`export.${cause}.title`)} detail={t(`export.${cause}.detail`)} />
  );
}

export function ExportSheet() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const device = useDevice();
  const { title, formats } = useExportOffer();
  const name = safeFileName(title) || t('export.untitled');
  const sharing = useMutation({
    mutationFn: (format: ExportFormat) => shareExport(device, format, name),
    onError(error) {
      haptics.failure();
      device.reportError(error);
    },
  });

  return (
    <Sheet title={t('export.title')}>
      {sharing.isError && <Failure />}
      <RowGroup>
        {formats.map((format) => {
          const { extension } = format;
          const isBusy = sharing.isPending && sharing.variables === format;
          return (
            <ActionRow
              key={extension}
              icon={ICONS[extension]}
              title={t(`export.formats.${extension}.name`)}
              detail={isBusy ? t('export.preparing') : t(`export.formats.${extension}.use`)}
              disabled={sharing.isPending}
              onPress={() => sharing.mutate(format, { onSuccess: () => router.back() })}
            >
              {isBusy && <ActivityIndicator color={colors.accent} />}
            </ActionRow>
          );
        })}
      </RowGroup>
    </Sheet>
  );
}
