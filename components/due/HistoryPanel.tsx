import { useState } from 'react';
import { View } from 'react-native';
import { useBookQuery } from '@/hooks/useBookQuery';
import { formatDeed, formatTopic } from '@/rules/due/activity-text';
import { formatPolicies } from '@/rules/policies/policy-text';
import {
  addNote,
  listHistory,
  MOST_NOTE_LENGTH,
  removeActivity,
  type HistoryItem,
} from '@/services/messages/activity-service';
import { formatMoment, formatMoney } from '@/utils/format';
import {
  ActionButton,
  AskSheet,
  CardLine,
  IconAction,
  Notice,
  Panel,
  PromptSheet,
  Txt,
} from '../kit';

const FIRST_SHOWN = 6;
const MORE_SHOWN = 30;

interface LineProps {
  item: HistoryItem;
  namesPolicy: boolean;
  onDelete(): void;
}

function HistoryLine({ item, namesPolicy, onDelete }: LineProps) {
  const { policies, policyNo, event, note, amount } = item;
  const about = [
    policies <= 1 && formatTopic(item),
    namesPolicy && event !== 'Birthday' && (policies > 1 ? formatPolicies(policies) : policyNo),
  ].filter(Boolean);
  return (
    <CardLine>
      <View testID="history-item" className="flex-1">
        <Txt selectable={note !== null}>{note ?? formatDeed(item)}</Txt>
        <Txt kind="small" colour="muted" isFigure>
          {[formatMoment(item.at), about.join(' · ')].filter(Boolean).join('\n')}
        </Txt>
      </View>
      {amount !== null && (
        <Txt kind="strong" isFigure>
          {formatMoney(amount)}
        </Txt>
      )}
      {item.kind === 'Note' && (
        <IconAction icon="trash-outline" label="Delete note" colour="muted" onPress={onDelete} />
      )}
    </CardLine>
  );
}

/** A client's messages, calls, promises and notes. With a policy, not those about their others. */
export function HistoryPanel({
  clientId,
  policyNo = null,
}: {
  clientId: number;
  policyNo?: string | null;
}) {
  const [limit, setLimit] = useState(FIRST_SHOWN);
  const { data: items, error } = useBookQuery(listHistory, { clientId, policyNo }, limit + 1);
  const [isNoting, setNoting] = useState(false);
  const [deleting, setDeleting] = useState<HistoryItem | null>(null);
  return (
    <Panel title="History">
      <Notice tone="bad" message={error} />
      {items?.length === 0 && <Txt colour="muted">No message, call or note yet.</Txt>}
      {items?.slice(0, limit).map((item) => (
        <HistoryLine
          key={item.id}
          item={item}
          namesPolicy={policyNo === null}
          onDelete={() => setDeleting(item)}
        />
      ))}
      {items && items.length > limit && (
        <ActionButton
          look="plain"
          label="Show earlier"
          onPress={() => setLimit(limit + MORE_SHOWN)}
        />
      )}
      <ActionButton
        look="plain"
        icon="add"
        label="Add to the history"
        onPress={() => setNoting(true)}
      />
      {isNoting && (
        <PromptSheet
          title="Add to the history"
          label="What happened"
          hint="It is dated now, and only you see it."
          multiline
          maxLength={MOST_NOTE_LENGTH}
          onSave={(typed) => addNote({ clientId, policyNo }, typed)}
          onClose={() => setNoting(false)}
        />
      )}
      {deleting && (
        <AskSheet
          title="Delete this note?"
          message={deleting.note!}
          confirmLabel="Delete"
          onConfirm={() => removeActivity([deleting.id])}
          onClose={() => setDeleting(null)}
        />
      )}
    </Panel>
  );
}
