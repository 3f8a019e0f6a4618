import { useState } from 'react';
import { View } from 'react-native';
import {
  ActionButton,
  BlankState,
  CardLine,
  CountTabs,
  FindBox,
  Loaded,
  Page,
  PagedList,
  StripeCard,
  Tag,
  Txt,
} from '@/components/kit';
import { useBookQuery } from '@/hooks/useBookQuery';
import { describeClient } from '@/rules/clients/client-text';
import { cleanName } from '@/rules/messages/names';
import { listClients, type ClientRow } from '@/services/clients/client-list-service';
import type { ScreenProps } from '@/types/route-types';

function Nobody({ isSearching, hasClients }: { isSearching: boolean; hasClients: boolean }) {
  if (hasClients) return <BlankState icon="call-outline" title="They all have a phone number" />;
  return isSearching ? (
    <BlankState icon="search-outline" title="No client matches" hint="Check the spelling." />
  ) : (
    <BlankState
      icon="people-outline"
      title="No clients yet"
      hint="They come with the policies that you import or add."
    />
  );
}

export function ClientsScreen({ navigation }: ScreenProps<'Clients'>) {
  const [search, setSearch] = useState('');
  const [tab, setTab] = useState<'all' | 'noPhone'>('all');
  const found = useBookQuery(listClients, search, tab === 'noPhone');
  const row = (client: ClientRow) => (
    <StripeCard
      testID="client-row"
      tone={client.phone ? 'brand' : 'warn'}
      onPress={() => navigation.push('Client', { id: client.id })}>
      <CardLine>
        <Txt kind="heading" numberOfLines={1} className="flex-1">
          {cleanName(client.name)}
        </Txt>
        {client.familyId !== null && <Tag label="Family" tone="brand" />}
      </CardLine>
      <Txt kind="small" colour="muted" isFigure>
        {describeClient(client)}
      </Txt>
    </StripeCard>
  );
  return (
    <Page
      title="Clients"
      scrolls={false}
      hero={<FindBox value={search} onChange={setSearch} />}
      footer={
        Boolean(found.data?.withoutPhone) && (
          <ActionButton
            icon="call-outline"
            label="Find phone numbers"
            onPress={() => navigation.navigate('FindPhones')}
          />
        )
      }>
      <View className="px-4 pt-3">
        <CountTabs
          tabs={[
            { key: 'all', label: 'All', count: found.data?.all },
            { key: 'noPhone', label: 'No phone', count: found.data?.withoutPhone },
          ]}
          chosen={tab}
          onPick={setTab}
        />
      </View>
      <Loaded query={found}>
        {({ listing, all }) => (
          <PagedList
            listing={listing}
            rowHeight={68}
            renderRow={row}
            empty={<Nobody isSearching={search !== ''} hasClients={all > 0} />}
          />
        )}
      </Loaded>
    </Page>
  );
}
