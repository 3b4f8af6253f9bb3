import type { AspectRatio } from '@multitool/contract';
import { StyleSheet } from 'react-native';
import type { Size } from '../../device/redraw-photo.ts';
import type { LocalJob } from '../../jobs/local-job.ts';
import { JobProgress } from '../../results/job-progress.tsx';
import { useColumnFit } from '../../results/pictures/fit.ts';
import type { MadeFile } from '../../results/pictures/made-file.ts';
import { MediaActions } from '../../results/pictures/media-actions.tsx';
import { NextToolButton } from '../../results/pictures/next-tool-button.tsx';
import { SavedMediaScreen } from '../../results/pictures/saved-media-screen.tsx';
import { ViewablePicture } from '../../results/pictures/viewable-picture.tsx';
import { Card } from '../../ui/card.tsx';
import { useTheme } from '../../ui/theme.ts';

export const SHAPES: Record<AspectRatio, Size> = {
  '1:1': { width: 1, height: 1 },
  '3:4': { width: 3, height: 4 },
  '16:9': { width: 16, height: 9 },
};

export function ImageResult({ made }: { made: MadeFile<'image'> }) {
  const size = useColumnFit(SHAPES[made.input.aspectRatio]);
  return (
    <>
      <ViewablePicture path={made.path} {...size} />
      <MediaActions made={made}>
        <NextToolButton tool="edit" path={made.path} />
        <NextToolButton tool="animate" path={made.path} />
      </MediaActions>
    </>
  );
}

/** Holds the picture's place while it is drawn, so that the form does not jump when it arrives. */
export function ImageInProgress({ job }: { job: LocalJob<'image'> }) {
  const { colors } = useTheme();
  const { height } = useColumnFit(SHAPES[job.input.aspectRatio]);
  return (
    <Card style={[styles.canvas, { minHeight: height, backgroundColor: colors.createSoft }]}>
      <JobProgress job={job} />
    </Card>
  );
}

export function SavedImageScreen() {
  return <SavedMediaScreen Result={ImageResult} />;
}

const styles = StyleSheet.create({ canvas: { justifyContent: 'center' } });
