import { useNavigation } from '@react-navigation/native';
import { useBookQuery } from '@/hooks/useBookQuery';
import { JOB_LABELS, PDF } from '@/rules/utilities/online-utilities';
import { listAttachments } from '@/services/utilities/attachment-service';
import type { Policy } from '@/types/policy-types';
import { formatMoment } from '@/utils/format';
import { Loaded, MenuGroup, MenuRow, Txt } from '../kit';

export function SavedResults({ policy: { id, policyNo } }: { policy: Policy }) {
  const navigation = useNavigation();
  const saved = useBookQuery(listAttachments, id);
  return (
    <MenuGroup title="Saved results">
      <Loaded query={saved}>
        {(all) =>
          all.length === 0 ? (
            <Txt colour="muted" className="py-3">
              None yet. What you save from the portal or attach is kept here.
            </Txt>
          ) : (
            all.map((attachment) => (
              <MenuRow
                key={attachment.id}
                icon={attachment.mimeType === PDF ? 'document-text-outline' : 'image-outline'}
                label={JOB_LABELS[attachment.type]}
                hint={`${attachment.mimeType === PDF ? 'PDF' : 'Picture'} · ${formatMoment(attachment.createdAt)}`}
                onPress={() => navigation.navigate('Attachment', { attachment, policyNo })}
              />
            ))
          )
        }
      </Loaded>
    </MenuGroup>
  );
}
