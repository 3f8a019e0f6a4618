import { View } from 'react-native';
import type { DueNoticeDraft } from '@/hooks/useDueNoticeDraft';
import { oldSyncWarning } from '@/rules/due/due-text';
import { formatPolicies } from '@/rules/policies/policy-text';
import { formatMoney } from '@/utils/format';
import { Notice, Tag, Txt } from '../kit';
import { LetterAddress, LetterText } from '../messages/LetterFields';
import { DueNoticeFiles } from './DueNoticeFiles';
import { DueTags } from './DueTags';
import { FamilyChoice } from './FamilyChoice';

/** Who the quote goes to, what it covers and what it says. */
export function DueNoticeFields({ draft }: { draft: DueNoticeDraft }) {
  const { notice, message, worded } = draft;
  const { policy, profile, today } = notice;
  const total = worded.total === null ? '' : formatMoney(worded.total, '');
  const losesTotal =
    !draft.isOutdated && worded.message.text.includes(total) && !message.text.includes(total);
  return (
    <>
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        {worded.total !== null && (
          <Txt testID="quote-total" kind="title" colour="brand" isFigure>
            {formatMoney(worded.total)}
          </Txt>
        )}
        {worded.policies.length > 1 && (
          <Tag label={formatPolicies(worded.policies.length)} tone="brand" />
        )}
        <DueTags policy={policy} today={today} />
      </View>
      <LetterAddress draft={draft} />
      <Notice tone="warn" message={oldSyncWarning(profile.lastSyncAt, today)} />
      <FamilyChoice draft={draft} />
      <LetterText draft={draft} />
      <Notice tone="warn" message={losesTotal && `Your edit leaves out the total, ₹${total}.`} />
      {worded.total !== null && <DueNoticeFiles draft={draft} />}
    </>
  );
}
