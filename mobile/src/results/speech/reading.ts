import type { Track } from '../../device/audio/player.ts';
import { outputFile, type LocalJob } from '../../jobs/local-job.ts';

const PREFIX = 'reading:';

export const readingTrackId = (jobId: string) => PREFIX + jobId;

/** The job behind a track, if the track is a text being read aloud. */
export function readingJobId(track: Track | null): string | null {
  return track?.id.startsWith(PREFIX) ? track.id.slice(PREFIX.length) : null;
}

/** The sound files of a reading that has ended. */
export function partsOf(job: LocalJob<'tts'>): string[] {
  return job.result?.output?.parts.map((part) => outputFile(job, part)) ?? [];
}
