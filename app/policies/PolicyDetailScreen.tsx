import { useState } from 'react';
import { View } from 'react-native';
import { DueActions } from '@/components/due/DueActions';
import { SharesPanel } from '@/components/due/SharesPanel';
import {
  ActionButton,
  AskSheet,
  BlankState,
  HeroAmount,
  IconAction,
  Loaded,
  Page,
  Tag,
  Txt,
} from '@/components/kit';
import { HolderPanel } from '@/components/policies/HolderPanel';
import { InstallmentsPanel } from '@/components/policies/InstallmentsPanel';
import { NotesPanel } from '@/components/policies/NotesPanel';
import { PolicyCard } from '@/components/policies/PolicyCard';
import { TermsPanel } from '@/components/policies/TermsPanel';
import { MODE_LABELS, STATUS_LABELS } from '@/constants/labels';
import { STATUS_TONES } from '@/constants/theme';
import { openLink } from '@/device/links';
import { useAction } from '@/hooks/useAction';
import { useBookQuery } from '@/hooks/useBookQuery';
import { formatFupLine } from '@/rules/policies/policy-text';
import { deletePolicy, loadPolicyDetail } from '@/services/policies/policy-service';
import { useToday } from '@/stores/book-store';
import type { Policy } from '@/types/policy-types';
import type { ScreenProps } from '@/types/route-types';
import { AgentError } from '@/utils/errors';
import { formatMoney } from '@/utils/format';

function PolicyHero({ policy }: { policy: Policy }) {
  return (
    <View className="gap-2">
      <HeroAmount
        label={`${MODE_LABELS[policy.mode]} premium`}
        value={formatMoney(policy.installmentPremium)}
        note={formatFupLine(policy)}
      />
      <View className="flex-row justify-center gap-2">
        <Tag label={STATUS_LABELS[policy.status]} tone={STATUS_TONES[policy.status]} />
        {policy.isSample && <Tag label="Sample" tone="muted" />}
      </View>
    </View>
  );
}

export function PolicyDetailScreen({ navigation, route }: ScreenProps<'PolicyDetail'>) {
  const { id } = route.params;
  const detail = useBookQuery(loadPolicyDetail, id, useToday());
  const policy = detail.data?.policy;
  const [isDeleting, setDeleting] = useState(false);
  const call = useAction(async () => {
    if (!policy?.phone)
      throw new AgentError('This policy has no phone number. Add one under Edit.');
    await openLink(`tel:${policy.phone}`, 'No app here can make a call.');
  }, 'toast');

  return (
    <Page
      title={policy?.holderName ?? 'Policy'}
      subtitle={policy?.policyNo}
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
              <DueActions policy={found.policy} />
              <View className="flex-row gap-2">
                <ActionButton look="outlined" icon="call-outline" label="Call" onPress={call.run} />
                <ActionButton
                  className="flex-1"
                  look="outlined"
                  icon="globe-outline"
                  label="Online utilities"
                  onPress={() => navigation.navigate('Utilities', { policyId: id })}
                />
              </View>
              <TermsPanel policy={found.policy} />
              <HolderPanel policy={found.policy} />
              <InstallmentsPanel policy={found.policy} />
              <SharesPanel policyId={id} />
              <NotesPanel policy={found.policy} />
              {found.others.length > 0 && (
                <Txt role="heading" aria-level={2} kind="heading">
                  Other policies of this holder
                </Txt>
              )}
              {found.others.map((other) => (
                <PolicyCard key={other.id} policy={other} />
              ))}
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
