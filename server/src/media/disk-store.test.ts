import { testMediaStore } from '../../../test/support/media-store-rules.ts';
import { scratchFolder } from '../../../test/support/scratch-folder.ts';
import { diskStore } from './disk-store.ts';

testMediaStore(async () => diskStore(await scratchFolder()));
