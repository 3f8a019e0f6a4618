import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ClientCard } from '@/components/clients/ClientCard';
import { DetailsPanel } from '@/components/clients/DetailsPanel';
import { DueActions } from '@/components/due/DueActions';
import { HistoryPanel } from '@/components/due/HistoryPanel';
import {
  ActionButton,
  AskSheet,
  BlankState,
  IconAction,
  Loaded,
  MenuGroup,
  MenuRow,
  Page,
} from '@/components/kit';
import { InstallmentsPanel } from '@/components/policies/InstallmentsPanel';
import { NotesPanel } from '@/components/policies/NotesPanel';
import { PolicyGroup } from '@/components/policies/PolicyGroup';
import { PolicyHero } from '@/components/policies/PolicyHero';
import { TermsPanel } from '@/components/policies/TermsPanel';
import { SavedResultsLine } from '@/components/utilities/SavedResultsLine';
import { useBookQuery } from '@/hooks/useBookQuery';
import { formatPlan } from '@/rules/policies/policy-text';
import { deletePolicy, loadPolicyDetail } from '@/services/policies/policy-service';
import { useToday } from '@/stores/book-store';
import type { Policy } from '@/types/policy-types';
import type { ScreenProps } from '@/types/route-types';

function PolicyBody({ policy, others }: { policy: Policy; others: Policy[] }) {
  const navigation = useNavigation();
  const { id, clientId } = policy;
  return (
    <>
      <ClientCard clientId={clientId} name={policy.holderName} phone={policy.phone} />
      <DueActions policy={policy} />
      <MenuGroup>
        <MenuRow
          icon="people-outline"
          label="Client and family"
          hint="All their policies, and the family statement"
          onPress={() => navigation.dispatch(StackActions.push('Client', { id: clientId }))}
        />
        <MenuRow
          icon="globe-outline"
          label="Online utilities"
          hint="Status, statement, revival and loan"
          onPress={() => navigation.navigate('Utilities', { policyId: id })}
        />
      </MenuGroup>
      <SavedResultsLine policyId={id} />
      <TermsPanel policy={policy} />
      <DetailsPanel title="Holder" client={{ ...policy, id: clientId }} />
      <InstallmentsPanel policy={policy} />
      <HistoryPanel clientId={clientId} policyNo={policy.policyNo} />
      <NotesPanel policy={policy} />
      <PolicyGroup title="Other policies of this client" policies={others} />
    </>
  );
}

export function PolicyDetailScreen({ navigation, route }: ScreenProps<'PolicyDetail'>) {
  const { id } = route.params;
  const detail = useBookQuery(loadPolicyDetail, id, useToday());
  const policy = detail.data?.policy;
  const [isDeleting, setDeleting] = useState(false);

  return (
    <Page
      title={policy?.holderName ?? 'Policy'}
      subtitle={policy && `${policy.policyNo} · ${formatPlan(policy)}`}
      hero={policy && <PolicyHero policy={policy} />}
      actions={
        policy && (
          <IconAction
            icon="create-outline"
            label="Edit"
            colour="on-hero"
            onPress={() => navigation.navigate('PolicyForm', { id })}
          />
        )
      }>
      <Loaded query={detail}>
        {(found) =>
          found ? (
            <>
              <PolicyBody {...found} />
              <ActionButton
                look="danger"
                icon="trash-outline"
                label="Delete policy"
                onPress={() => setDeleting(true)}
              />
            </>
          ) : (
            <BlankState icon="document-outline" title="This policy is no longer in your book" />
          )
        }
      </Loaded>
      {isDeleting && (
        <AskSheet
          title="Delete this policy?"
          message="Its notes, reminders and saved files go with it. This cannot be undone."
          confirmLabel="Delete"
          onConfirm={() => deletePolicy(id).then(navigation.goBack)}
          onClose={() => setDeleting(false)}
        />
      )}
    </Page>
  );
}
