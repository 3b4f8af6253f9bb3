export const TUNE_SAMPLE_RATE = 24_000;

const SECONDS = 30;
const NOTE_SECONDS = 0.25;
const RING_SECONDS = 1;
// C, G, A minor and F, in semitones from the A above middle C.
const CHORDS = [
  [-9, -2, 3, 7],
  [-14, -2, 2, 5],
  [-12, 0, 3, 7],
  [-16, -4, 0, 3],
];
const NOTES = CHORDS.flatMap((chord) => [...chord, ...chord.toReversed()]);

/** Half a minute of broken chords, as mono 16-bit samples. */
export function sampleTune(): Buffer {
  const samples = Int16Array.from({ length: SECONDS * TUNE_SAMPLE_RATE }, (_, index) => {
    const time = index / TUNE_SAMPLE_RATE;
    let level = 0;
    for (let age = time % NOTE_SECONDS; age < Math.min(RING_SECONDS, time); age += NOTE_SECONDS) {
      const note = NOTES[Math.round((time - age) / NOTE_SECONDS) % NOTES.length] ?? 0;
      level += chime(440 * 2 ** (note / 12), age);
    }
    return level * 8000;
  });
  return Buffer.from(samples.buffer);
}

function chime(hertz: number, age: number): number {
  return Math.sin(2 * Math.PI * hertz * age) * Math.min(1, age * 200) * Math.exp(-5 * age);
}
