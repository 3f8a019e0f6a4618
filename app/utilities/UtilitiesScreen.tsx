import { BlankState, Loaded, Page } from '@/components/kit';
import { JobPanel } from '@/components/utilities/JobPanel';
import { OfflineNotice } from '@/components/utilities/OfflineNotice';
import { PolicyPicker } from '@/components/utilities/PolicyPicker';
import { SavedResults } from '@/components/utilities/SavedResults';
import { useBookQuery } from '@/hooks/useBookQuery';
import { loadPolicy } from '@/services/policies/policy-service';
import { useToday } from '@/stores/book-store';
import type { ScreenProps } from '@/types/route-types';

const TITLE = 'Online utilities';

function PolicyUtilities({ policyId }: { policyId: string }) {
  const stored = useBookQuery(loadPolicy, policyId, useToday());
  return (
    <Page
      title={TITLE}
      subtitle={stored.data ? `${stored.data.holderName} · ${stored.data.policyNo}` : undefined}>
      <OfflineNotice />
      <Loaded query={stored}>
        {(policy) =>
          policy ? (
            <>
              <JobPanel policy={policy} />
              <SavedResults policy={policy} />
            </>
          ) : (
            <BlankState icon="document-outline" title="This policy is no longer in your book" />
          )
        }
      </Loaded>
    </Page>
  );
}

export function UtilitiesScreen({ navigation, route }: ScreenProps<'Utilities'>) {
  if (route.params) return <PolicyUtilities policyId={route.params.policyId} />;
  return (
    <Page title={TITLE} subtitle="Choose a policy" scrolls={false}>
      <PolicyPicker onPick={({ id }) => navigation.push('Utilities', { policyId: id })}>
        <OfflineNotice />
      </PolicyPicker>
    </Page>
  );
}
