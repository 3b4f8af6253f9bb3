import { router } from 'expo-router';
import { create } from 'zustand';
import type { PrintJob } from '../../device/printer.ts';

type Maker<Content> = () => Content | Promise<Content>;

export type ExportFormat =
  | { extension: 'pdf'; make: Maker<PrintJob> }
  | { extension: 'docx' | 'pptx' | 'md' | 'txt' | 'srt'; make: Maker<string | Uint8Array> };

export interface ExportOffer {
  /** Names the file. Any text will do: it is made safe. */
  title: string;
  formats: ExportFormat[];
}

/** What the export sheet shows. A route's parameters cannot carry functions. */
export const useExportOffer = create<ExportOffer>(() => ({ title: '', formats: [] }));

/** Opens the sheet that lists the formats, makes the chosen file and shares it. */
export function offerExport(offer: ExportOffer): void {
  useExportOffer.setState(offer);
  router.navigate('/sheets/export');
}
