import { useState } from 'react';
import { useAction } from '@/hooks/useAction';
import { formatFinancialYear } from '@/rules/clients/statement';
import { financialYear } from '@/rules/insight/periods';
import { cleanName } from '@/rules/messages/names';
import { setClientLanguage } from '@/services/clients/client-service';
import { shareStatement } from '@/services/clients/statement-service';
import { useToday } from '@/stores/book-store';
import type { Client } from '@/types/client-types';
import type { Language } from '@/types/language-types';
import { toggled } from '@/utils/lists';
import { ActionButton, ChipChoice, Notice, SlideSheet, Txt } from '../kit';
import { LanguageChooser } from '../messages/LanguageChooser';

/** Financial years, counted back from this one. */
const YEARS = [0, -1, -2];

interface Props {
  client: Client;
  relatives: Client[];
  onClose(): void;
}

export function StatementSheet({ client, relatives, onClose }: Props) {
  const today = useToday();
  const [shift, setShift] = useState(0);
  const [leftOut, setLeftOut] = useState<number[]>([]);
  const members = [client, ...relatives];
  const memberIds = members.map(({ id }) => id).filter((id) => !leftOut.includes(id));
  const setLanguage = useAction((language: Language | null) =>
    setClientLanguage(client.id, language)
  );
  const share = useAction(async () => {
    const year = financialYear(today, shift);
    if (await shareStatement({ clientId: client.id, memberIds, year }, today)) onClose();
  });
  return (
    <SlideSheet
      title="Family statement"
      onClose={onClose}
      footer={
        <>
          <Notice tone="bad" message={share.error ?? setLanguage.error} />
          <ActionButton
            icon="share-social-outline"
            label="Share the PDF"
            isBusy={share.isBusy}
            onPress={share.run}
          />
        </>
      }>
      <Txt colour="muted">
        Their policies, the next twelve months’ premiums, coming maturities and a year’s premiums
        paid. It shows no commission.
      </Txt>
      <ChipChoice<number>
        label="Premiums paid in"
        options={YEARS}
        labelOf={(back) => formatFinancialYear(financialYear(today, back))}
        chosen={shift}
        onPick={setShift}
      />
      {relatives.length > 0 && (
        <ChipChoice
          label="Whose policies"
          options={members.map(({ id }) => id)}
          labelOf={(id) => cleanName(members.find((member) => member.id === id)!.name)}
          chosen={memberIds}
          onPick={(id) => setLeftOut(toggled(leftOut, id))}
        />
      )}
      <LanguageChooser allowsUsual chosen={client.language} onPick={setLanguage.run} />
    </SlideSheet>
  );
}
