import { useState } from 'react';
import { View } from 'react-native';
import { useCall } from '@/hooks/useCall';
import { cleanName } from '@/rules/messages/names';
import type { ClientPage } from '@/services/clients/client-page-service';
import { DueNoticeSheet } from '../due/DueNoticeSheet';
import { ActionButton } from '../kit';
import { PhoneSheet } from './PhoneSheet';
import { StatementSheet } from './StatementSheet';

/** What a client can be sent, and a call. */
export function ReachButtons({ page: { client, relatives, figures } }: { page: ClientPage }) {
  const [sheet, setSheet] = useState<'phone' | 'statement' | { policyId: string } | null>(null);
  const close = () => setSheet(null);
  const dial = useCall();
  const call = () => dial({ clientId: client.id, policyNo: null });
  const due = figures.due.find(({ clientId }) => clientId === client.id) ?? figures.due[0];
  return (
    <>
      {due && (
        <ActionButton
          icon="share-social-outline"
          label="Share due quote"
          onPress={() => setSheet({ policyId: due.id })}
        />
      )}
      <View className="flex-row flex-wrap gap-2">
        <ActionButton
          className="grow"
          look="outlined"
          icon="call-outline"
          label="Call"
          onPress={client.phone ? call : () => setSheet('phone')}
        />
        <ActionButton
          className="grow"
          look="outlined"
          icon="document-text-outline"
          label="Family statement"
          onPress={() => setSheet('statement')}
        />
      </View>
      {sheet === 'phone' && (
        <PhoneSheet
          clientId={client.id}
          name={cleanName(client.name)}
          phone={null}
          onSaved={call}
          onClose={close}
        />
      )}
      {sheet === 'statement' && (
        <StatementSheet client={client} relatives={relatives} onClose={close} />
      )}
      {sheet && typeof sheet === 'object' && <DueNoticeSheet {...sheet} onClose={close} />}
    </>
  );
}
