import { StackActions, useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useAction } from '@/hooks/useAction';
import { setFamilyMessage } from '@/services/clients/client-service';
import type { Client } from '@/types/client-types';
import { Panel, ToggleRow } from '../kit';
import { ClientLine } from './ClientLine';

export function FamilyPanel({ client, relatives }: { client: Client; relatives: Client[] }) {
  const navigation = useNavigation();
  const choose = useAction((isOn: boolean) => setFamilyMessage(client.id, isOn), 'toast');
  return (
    <Panel title="Family">
      <View>
        {relatives.map((relative) => (
          <ClientLine
            key={relative.id}
            client={relative}
            onPress={() => navigation.dispatch(StackActions.push('Client', { id: relative.id }))}
          />
        ))}
      </View>
      <ToggleRow
        label="One message for the family"
        hint="Their dues go together in one quote."
        value={client.getsFamilyMessage}
        onChange={choose.run}
      />
    </Panel>
  );
}
