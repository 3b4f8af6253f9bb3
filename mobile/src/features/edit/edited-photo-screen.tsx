import { COSTS } from '@multitool/contract';
import { useTranslation } from 'react-i18next';
import { useItemId } from '../../results/item-screen.tsx';
import { CancelJobButton } from '../../results/job-progress.tsx';
import { JobStatus } from '../../results/pictures/job-status.tsx';
import { MediaActions } from '../../results/pictures/media-actions.tsx';
import { NextToolButton } from '../../results/pictures/next-tool-button.tsx';
import { UsedPrompt } from '../../results/pictures/prompt.tsx';
import { ToolScreen } from '../../results/tool-screen.tsx';
import { EdgeSwipeOnly } from '../../ui/edge-swipe-only.tsx';
import { ScrollColumn } from '../../ui/screen.tsx';
import { BeforeAndAfter } from './before-and-after.tsx';
import { NextEdit } from './next-edit.tsx';
import { useEdits } from './use-edits.ts';
import { VersionStrip } from './version-strip.tsx';

/** A photo with all its versions, any of which can be edited again. */
export function EditedPhotoScreen() {
  const { t } = useTranslation();
  const edits = useEdits(useItemId());
  if (!edits) return <ToolScreen title={t('tools.edit')} />;

  const { latest, paths, photo, version } = edits;
  const running = latest.result === null;
  const prompt = running ? latest.input.prompt : version?.input.prompt;
  const footer = running ? (
    <CancelJobButton job={latest} />
  ) : (
    <NextEdit latest={latest} photo={photo} isOriginal={!version} />
  );

  return (
    <ToolScreen title={t('tools.edit')} footer={footer}>
      <EdgeSwipeOnly />
      <ScrollColumn key={latest.id}>
        <JobStatus job={latest} credits={COSTS.edit} />
        <BeforeAndAfter before={version?.input.photo.path} after={photo} />
        {paths.length > 1 && <VersionStrip paths={paths} shown={photo.path} onShow={edits.show} />}
        {version && (
          <MediaActions made={version}>
            <NextToolButton tool="animate" path={version.path} />
          </MediaActions>
        )}
        {prompt !== undefined && <UsedPrompt text={prompt} />}
      </ScrollColumn>
    </ToolScreen>
  );
}
