import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../ui/icon-button.tsx';
import { TOOL_LOOK } from '../../ui/tool-look.ts';
import { toolRoute } from '../routes.ts';
import { usePhotoDraft, type PhotoTool } from './use-photo-draft.ts';

/** Opens Photo Edit or Animate with a copy of a picture already in place. */
export function NextToolButton({ tool, path }: { tool: PhotoTool; path: string }) {
  const { t } = useTranslation();
  const { picker } = usePhotoDraft(tool);
  const [copying, setCopying] = useState(false);

  async function open() {
    setCopying(true);
    await picker.copyFrom(path).finally(() => setCopying(false));
    router.push(toolRoute(tool));
  }

  return (
    <IconButton
      captioned
      icon={TOOL_LOOK[tool].icon}
      label={t(`media.${tool}`)}
      disabled={copying}
      onPress={open}
    />
  );
}
