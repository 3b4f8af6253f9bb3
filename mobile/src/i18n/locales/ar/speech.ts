import type { Translation } from '../../catalogue.ts';
import type en from '../en/speech.ts';

export default {} satisfies Translation<typeof en>;
