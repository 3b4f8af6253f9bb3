import type { Translation } from '../../catalogue.ts';
import type en from '../en/live.ts';

export default {} satisfies Translation<typeof en>;
