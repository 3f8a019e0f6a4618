import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { shareFile } from '@/device/file-sharing';
import { printPdf, viewPdf } from '@/device/pdf-files';
import { printDocument } from '@/device/printing';
import { useAction } from '@/hooks/useAction';
import { JOB_LABELS, PDF } from '@/rules/utilities/online-utilities';
import { dataUri, pictureDocument } from '@/services/documents/picture';
import type { AttachedFile } from '@/services/utilities/attachment-service';
import type { Attachment } from '@/types/attachment-types';
import { ActionButton, BlankState, Notice } from '../kit';
import { ZoomPicture } from './ZoomPicture';

interface Props {
  attachment: Attachment;
  policyNo: string;
  file: AttachedFile;
}

export function AttachmentView({ attachment: { type, createdAt }, policyNo, file }: Props) {
  const { bytes, mimeType, extension } = file;
  const title = JOB_LABELS[type];
  const name = `${policyNo}-${type.toLowerCase()}.${extension}`;
  const uri = useMemo(
    () => (mimeType === PDF ? null : dataUri(bytes, mimeType)),
    [bytes, mimeType]
  );
  const [isDamaged, setDamaged] = useState(false);
  const view = useAction(() => viewPdf(name, bytes));
  const print = useAction(() =>
    uri ? printDocument(pictureDocument(title, policyNo, createdAt, uri)) : printPdf(name, bytes)
  );
  const share = useAction(() => shareFile(name, bytes, mimeType));
  return (
    <View className="flex-1 gap-3 p-4">
      {uri ? (
        <ZoomPicture label={title} uri={uri} onError={() => setDamaged(true)} />
      ) : (
        <BlankState icon="document-text-outline" title={name}>
          <ActionButton label="View PDF" onPress={view.run} />
        </BlankState>
      )}
      <Notice
        tone="bad"
        message={
          view.error ?? print.error ?? share.error ?? (isDamaged && 'This picture is damaged.')
        }
      />
      <View className="flex-row gap-2">
        <ActionButton
          className="flex-1"
          look="outlined"
          icon="print-outline"
          label="Print"
          onPress={print.run}
        />
        <ActionButton
          className="flex-1"
          look="outlined"
          icon="share-social-outline"
          label="Share"
          onPress={share.run}
        />
      </View>
    </View>
  );
}
