import { useState } from 'react';
import { AskSheet, IconAction, Loaded, Page } from '@/components/kit';
import { AttachmentView } from '@/components/utilities/AttachmentView';
import { useBookQuery } from '@/hooks/useBookQuery';
import { JOB_LABELS } from '@/rules/utilities/online-utilities';
import { deleteAttachment, readAttachment } from '@/services/utilities/attachment-service';
import type { ScreenProps } from '@/types/route-types';
import { formatMoment } from '@/utils/format';

export function AttachmentScreen({ navigation, route }: ScreenProps<'Attachment'>) {
  const { attachment, policyNo } = route.params;
  const stored = useBookQuery(readAttachment, attachment);
  const [isDeleting, setDeleting] = useState(false);
  return (
    <Page
      title={JOB_LABELS[attachment.type]}
      subtitle={`${policyNo} · ${formatMoment(attachment.createdAt)}`}
      scrolls={false}
      actions={
        <IconAction
          icon="trash-outline"
          label="Delete this file"
          colour="on-hero"
          onPress={() => setDeleting(true)}
        />
      }>
      <Loaded query={stored}>
        {(file) => <AttachmentView attachment={attachment} policyNo={policyNo} file={file} />}
      </Loaded>
      {isDeleting && (
        <AskSheet
          title="Delete this file?"
          message="It is removed from the policy. This cannot be undone."
          confirmLabel="Delete"
          onConfirm={() => deleteAttachment(attachment.id).then(navigation.goBack)}
          onClose={() => setDeleting(false)}
        />
      )}
    </Page>
  );
}
