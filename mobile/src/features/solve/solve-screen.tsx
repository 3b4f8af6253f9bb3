import { LIMITS } from '@multitool/contract';
import { Stack } from 'expo-router';
import { usePhotoPicker } from '../../results/pictures/use-photo-picker.ts';
import { useDraft } from '../../storage/drafts.ts';
import { CameraStep } from './camera-step.tsx';
import { CropStep } from './crop-step.tsx';
import { WHOLE_PHOTO } from './crop.ts';
import { SOLVE_DRAFT } from './solve-draft.ts';

export function SolveScreen() {
  const [{ photo }, update] = useDraft(SOLVE_DRAFT);
  const picker = usePhotoPicker({
    folder: SOLVE_DRAFT.key,
    path: photo?.path ?? null,
    // More than is sent, so that small print is still sharp once it has been cropped.
    longestSide: 2 * LIMITS.imageLongestSide,
    onChange: (picked) => update({ photo: picked, crop: WHOLE_PHOTO }),
  });
  return (
    <>
      {/* The crop's corners lie where iOS would take a drag for a swipe back. */}
      <Stack.Screen options={{ gestureEnabled: !photo }} />
      {photo ? <CropStep photo={photo} onRetake={picker.remove} /> : <CameraStep picker={picker} />}
    </>
  );
}
