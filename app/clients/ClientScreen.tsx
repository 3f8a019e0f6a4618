import { useState } from 'react';
import { View } from 'react-native';
import { ClientCard } from '@/components/clients/ClientCard';
import { ClientSheet } from '@/components/clients/ClientSheet';
import { DetailsPanel } from '@/components/clients/DetailsPanel';
import { FamilyPanel } from '@/components/clients/FamilyPanel';
import { FamilyTiles } from '@/components/clients/FamilyTiles';
import { JoinAndPart } from '@/components/clients/JoinAndPart';
import { LikelyMatches } from '@/components/clients/LikelyMatches';
import { ReachButtons } from '@/components/clients/ReachButtons';
import { HistoryPanel } from '@/components/due/HistoryPanel';
import { BlankState, FactLine, HeroAmount, IconAction, Loaded, Page } from '@/components/kit';
import { LanguageChooser } from '@/components/messages/LanguageChooser';
import { PolicyGroup } from '@/components/policies/PolicyGroup';
import { useAction } from '@/hooks/useAction';
import { useBookQuery } from '@/hooks/useBookQuery';
import { cleanName } from '@/rules/messages/names';
import { formatPolicies } from '@/rules/policies/policy-text';
import { loadClientPage, type ClientPage } from '@/services/clients/client-page-service';
import { setClientLanguage } from '@/services/clients/client-service';
import { useProfile, useToday } from '@/stores/book-store';
import type { Language } from '@/types/language-types';
import type { ScreenProps } from '@/types/route-types';
import { formatMoney, formatPhone } from '@/utils/format';

function ClientBody({ page }: { page: ClientPage }) {
  const { client, relatives, policies, ownPolicies, figures, otherPhones } = page;
  const hasFamily = relatives.length > 0;
  const setLanguage = useAction(
    (language: Language | null) => setClientLanguage(client.id, language),
    'toast'
  );
  return (
    <>
      <ClientCard clientId={client.id} name={client.name} phone={client.phone} />
      <ReachButtons page={page} />
      <FamilyTiles figures={figures} />
      <PolicyGroup title={hasFamily ? 'The family’s policies' : 'Policies'} policies={policies} />
      <LikelyMatches client={client} />
      {hasFamily && <FamilyPanel client={client} relatives={relatives} />}
      <DetailsPanel title="Details" client={client}>
        {otherPhones.map((phone) => (
          <FactLine
            key={phone}
            icon="call-outline"
            label="Also in a file"
            value={formatPhone(phone)}
          />
        ))}
        <LanguageChooser allowsUsual chosen={client.language} onPick={setLanguage.run} />
      </DetailsPanel>
      <HistoryPanel clientId={client.id} />
      <JoinAndPart client={client} policies={ownPolicies} />
    </>
  );
}

export function ClientScreen({ route }: ScreenProps<'Client'>) {
  const query = useBookQuery(loadClientPage, route.params.id, useToday(), useProfile().leadDays);
  const page = query.data;
  const [isEditing, setEditing] = useState(false);
  const familySize = (page?.relatives.length ?? 0) + 1;
  const family = familySize > 1 ? ` · family of ${familySize}` : '';
  return (
    <Page
      title={page ? cleanName(page.client.name) : 'Client'}
      subtitle={page ? `${formatPolicies(page.client.policyCount)}${family}` : undefined}
      hero={
        page && (
          <View testID="due-now">
            <HeroAmount
              label={familySize > 1 ? 'Due now from the family' : 'Due now'}
              value={formatMoney(page.figures.dueNow)}
              note={page.figures.due[0] && `On ${formatPolicies(page.figures.due.length)}`}
            />
          </View>
        )
      }
      actions={
        page && (
          <IconAction
            icon="create-outline"
            label="Edit client"
            colour="on-hero"
            onPress={() => setEditing(true)}
          />
        )
      }>
      <Loaded query={query}>
        {(found) =>
          found ? (
            <ClientBody page={found} />
          ) : (
            <BlankState
              icon="person-outline"
              title="This client is no longer here"
              hint="They were joined to another, or their last policy left your book."
            />
          )
        }
      </Loaded>
      {page && isEditing && (
        <ClientSheet
          client={page.client}
          firstDoc={Math.min(...page.ownPolicies.map(({ doc }) => doc))}
          onClose={() => setEditing(false)}
        />
      )}
    </Page>
  );
}
