import { useState } from 'react';
import { shareLargeFile } from '@/device/large-file';
import { sharePdf } from '@/device/printing';
import { useAction } from '@/hooks/useAction';
import { useProfile } from '@/stores/book-store';
import type { AgentProfile } from '@/types/profile-types';
import type { ByteSink } from '@/utils/byte-source';
import { IconAction, MenuRow, Notice, SlideSheet } from '../kit';

export interface Exportable {
  /** Without its extension. */
  fileName: string;
  pdfHint: string;
  csvHint: string;
  asPdf(profile: AgentProfile): Promise<string>;
  writeCsv(sink: ByteSink): Promise<void>;
}

function ExportSheet({ files, onClose }: { files: Exportable; onClose(): void }) {
  const profile = useProfile();
  const send = useAction(async (format: 'csv' | 'pdf') => {
    if (format === 'csv') await shareLargeFile(`${files.fileName}.csv`, 'text/csv', files.writeCsv);
    else await sharePdf(files.fileName, await files.asPdf(profile));
    onClose();
  });
  return (
    <SlideSheet title="Export" onClose={onClose}>
      <MenuRow
        icon="document-text-outline"
        label="Export as PDF"
        hint={files.pdfHint}
        onPress={() => send.run('pdf')}
      />
      <MenuRow
        icon="grid-outline"
        label="Export as CSV"
        hint={files.csvHint}
        onPress={() => send.run('csv')}
      />
      <Notice tone="warn" message="Both show your own business, so they are not for clients." />
      <Notice message={send.isBusy && 'Preparing the file…'} />
      <Notice tone="bad" message={send.error} />
    </SlideSheet>
  );
}

/** A header's Export button with its sheet. It is off while there is nothing to export. */
export function ExportAction({ files }: { files: Exportable | false | null | undefined }) {
  const [open, setOpen] = useState<Exportable | null>(null);
  return (
    <>
      <IconAction
        icon="download-outline"
        label="Export"
        colour="on-hero"
        disabled={!files}
        onPress={() => setOpen(files || null)}
      />
      {open && <ExportSheet files={open} onClose={() => setOpen(null)} />}
    </>
  );
}
