import type { Translation } from '../../catalogue.ts';
import type en from '../en/pictures.ts';

export default {} satisfies Translation<typeof en>;
