import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { useAction } from '@/hooks/useAction';
import { useBookQuery } from '@/hooks/useBookQuery';
import { listLikelyMatches } from '@/services/clients/client-list-service';
import { keepApart } from '@/services/clients/joining-service';
import type { Client } from '@/types/client-types';
import { ActionButton, Notice, Panel, Txt } from '../kit';
import { ClientLine } from './ClientLine';
import { SamePersonQuestion } from './SamePersonQuestion';

/** Clients who may be this same person. It draws nothing when there is none. */
export function LikelyMatches({ client }: { client: Client }) {
  const navigation = useNavigation();
  const matches = useBookQuery(listLikelyMatches, client.id).data ?? [];
  const [other, setOther] = useState<Client | null>(null);
  const dismiss = useAction((id: number) => keepApart(client.id, id));
  if (matches.length === 0) return null;
  return (
    <Panel title="Is this the same person?">
      {matches.map(({ client: match, why }) => (
        <View key={match.id} testID="likely-match">
          <Txt kind="label" colour="warn">
            {why}
          </Txt>
          <ClientLine
            client={match}
            onPress={() => navigation.dispatch(StackActions.push('Client', { id: match.id }))}
          />
          <View className="flex-row gap-2">
            <ActionButton
              className="flex-1"
              look="outlined"
              label="Same person"
              onPress={() => setOther(match)}
            />
            <ActionButton
              className="flex-1"
              look="plain"
              label="Someone else"
              onPress={() => dismiss.run(match.id)}
            />
          </View>
        </View>
      ))}
      <Notice tone="bad" message={dismiss.error} />
      {other && <SamePersonQuestion client={client} other={other} onClose={() => setOther(null)} />}
    </Panel>
  );
}
