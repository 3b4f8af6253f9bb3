import { randomUUID } from 'expo-crypto';
import type { Device } from '../../device/device.ts';
import { SCRATCH_FOLDER } from '../../storage/folders.ts';
import type { ExportFormat } from './offer-export.ts';

async function save({ files, printer }: Device, format: ExportFormat, stem: string) {
  if (format.extension === 'pdf') return printer.printPdf(await format.make(), stem);
  const path = `${stem}.${format.extension}`;
  await files.write(path, await format.make());
  return path;
}

/**
 * The file stays until the next launch, in a folder of its own, because the app that it was shared
 * with may read it long after the share sheet has closed.
 */
export async function shareExport(device: Device, format: ExportFormat, name: string) {
  const path = await save(device, format, `${SCRATCH_FOLDER}/${randomUUID()}/${name}`);
  await device.dialogs.share(device.files.uri(path));
}
