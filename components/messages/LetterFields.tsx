import { View } from 'react-native';
import { useBookQuery } from '@/hooks/useBookQuery';
import type { LetterDraft } from '@/hooks/useLetterDraft';
import { setClientLanguage } from '@/services/clients/client-service';
import { loadHasDied } from '@/services/messages/activity-service';
import { formatPhone } from '@/utils/format';
import { PhoneSheet } from '../clients/PhoneSheet';
import { LastContactLine } from '../due/LastContactLine';
import { ActionButton, Notice, Txt } from '../kit';
import { LanguageChooser } from './LanguageChooser';
import { MessageField, smsNote } from './MessageField';

/** Whom a message goes to. */
export function LetterAddress({ draft }: { draft: LetterDraft }) {
  const { clientId, name, message } = draft.letter;
  const { phone, email } = message;
  const hasDied = useBookQuery(loadHasDied, clientId).data;
  return (
    <>
      <Notice
        tone="bad"
        message={
          hasDied &&
          `${name} has a death claim on another policy. Reword this for the family before you send it.`
        }
      />
      <View className="flex-row items-center">
        <View className="flex-1">
          <Txt kind="strong">{`To ${name}`}</Txt>
          <Txt kind="small" colour="muted" isFigure>
            {`${phone ? formatPhone(phone) : 'No phone number'} · ${email ?? 'no email'}`}
          </Txt>
          <LastContactLine clientId={clientId} />
        </View>
        <ActionButton
          look="plain"
          label={phone ? 'Change phone' : 'Add phone'}
          onPress={() => draft.setAskingPhone(true)}
        />
        {draft.isAskingPhone && (
          <PhoneSheet {...{ clientId, name, phone }} onClose={() => draft.setAskingPhone(false)} />
        )}
      </View>
    </>
  );
}

/** What a message says. A language that is picked here is the client's from then on. */
export function LetterText({ draft }: { draft: LetterDraft }) {
  const { letter, message } = draft;
  return (
    <>
      <LanguageChooser
        chosen={letter.language}
        onPick={(language) => setClientLanguage(letter.clientId, language)}
      />
      <MessageField
        label="Message"
        value={message.text}
        onChangeText={draft.type}
        maxLength={6000}
        hint={smsNote(message.sms)}
      />
      {draft.isEdited && !draft.isOutdated && (
        <ActionButton look="plain" label="Undo my edits" onPress={draft.dropEdit} />
      )}
    </>
  );
}
