import core from './en/core.ts';
import exported from './en/exports.ts';
import live from './en/live.ts';
import pictures from './en/pictures.ts';
import speech from './en/speech.ts';
import writing from './en/writing.ts';

export default { ...core, ...pictures, ...writing, ...exported, ...speech, ...live };
