import type { Translation } from '../../catalogue.ts';
import type en from '../en/writing.ts';

export default {} satisfies Translation<typeof en>;
