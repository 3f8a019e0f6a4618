import { View } from 'react-native';
import type { DueNoticeDraft } from '@/hooks/useDueNoticeDraft';
import { formatDaysLeft, oldSyncWarning, STAGE_TONES } from '@/rules/due/due-text';
import { dueOf } from '@/rules/due/dues';
import { LANGUAGE_LABELS } from '@/rules/messages/wording';
import { savePhone } from '@/services/due/due-notice-service';
import { LANGUAGES } from '@/types/profile-types';
import { formatMoney, formatPhone } from '@/utils/format';
import { ActionButton, CountTabs, Notice, PromptSheet, Tag, Txt } from '../kit';
import { MessageField, smsNote } from '../messages/MessageField';
import { DueNoticeFiles } from './DueNoticeFiles';
import { FamilyChoice } from './FamilyChoice';

const LANGUAGE_TABS = LANGUAGES.map((key) => ({ key, label: LANGUAGE_LABELS[key] }));

function Recipient({ draft: { quote, worded, setAskingPhone } }: { draft: DueNoticeDraft }) {
  const { policy, today } = quote;
  const due = dueOf(policy, today);
  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap items-center gap-x-2">
        {worded.total !== null && (
          <Txt testID="quote-total" kind="title" colour="brand" isFigure>
            {formatMoney(worded.total)}
          </Txt>
        )}
        {worded.total === null ? (
          <Tag label="Lapsed: an invitation to revive" tone="bad" />
        ) : worded.policies.length > 1 ? (
          <Tag label={`${worded.policies.length} policies`} tone="brand" />
        ) : (
          <Tag label={formatDaysLeft(due, today)} tone={STAGE_TONES[due.stage]} />
        )}
        {policy.isSample && <Tag label="Sample" tone="muted" />}
      </View>
      <View className="flex-row items-center">
        <View className="flex-1">
          <Txt kind="strong">{`To ${policy.holderName}`}</Txt>
          <Txt kind="small" colour="muted" isFigure>
            {`${policy.phone ? formatPhone(policy.phone) : 'No phone number'} · ${policy.email ?? 'no email'}`}
          </Txt>
        </View>
        <ActionButton
          look="plain"
          label={policy.phone ? 'Change phone' : 'Add phone'}
          onPress={() => setAskingPhone(true)}
        />
      </View>
    </View>
  );
}

/** Who the quote goes to, what it covers and what it says. */
export function DueNoticeFields({ draft }: { draft: DueNoticeDraft }) {
  const { policy, profile, today } = draft.quote;
  const { message, worded } = draft;
  const total = worded.total === null ? '' : formatMoney(worded.total, '');
  const losesTotal =
    !draft.isOutdated && worded.message.text.includes(total) && !message.text.includes(total);
  return (
    <>
      <Recipient draft={draft} />
      <Notice tone="warn" message={oldSyncWarning(profile.lastSyncAt, today)} />
      <FamilyChoice draft={draft} />
      <CountTabs
        tabs={LANGUAGE_TABS}
        chosen={draft.choice.language}
        onPick={(language) => draft.choose({ language })}
      />
      <MessageField
        label="Message"
        value={message.text}
        onChangeText={draft.type}
        maxLength={6000}
        hint={smsNote(message.sms)}
      />
      <Notice tone="warn" message={losesTotal && `Your edit leaves out the total, ₹${total}.`} />
      {draft.isEdited && !draft.isOutdated && (
        <ActionButton look="plain" label="Undo my edits" onPress={draft.dropEdit} />
      )}
      {worded.total !== null && <DueNoticeFiles draft={draft} />}
      {draft.isAskingPhone && (
        <PromptSheet
          title={`Phone of ${policy.holderName}`}
          label="Mobile number"
          hint={`Saved on policy ${policy.policyNo}.`}
          keyboardType="phone-pad"
          maxLength={24}
          initial={policy.phone ? formatPhone(policy.phone) : ''}
          onSave={(typed) => savePhone(policy.id, typed)}
          onClose={() => draft.setAskingPhone(false)}
        />
      )}
    </>
  );
}
