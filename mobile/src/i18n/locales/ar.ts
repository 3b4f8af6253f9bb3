import core from './ar/core.ts';
import exported from './ar/exports.ts';
import live from './ar/live.ts';
import pictures from './ar/pictures.ts';
import speech from './ar/speech.ts';
import writing from './ar/writing.ts';

export default { ...core, ...pictures, ...writing, ...exported, ...speech, ...live };
