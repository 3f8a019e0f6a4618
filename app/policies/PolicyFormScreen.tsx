import { useEffect, useState } from 'react';
import { useForm, type Resolver } from 'react-hook-form';
import { ActionButton, AskSheet, DiscardGuard, Loaded, Notice, Page } from '@/components/kit';
import { PolicyFields } from '@/components/policies/PolicyFields';
import { useAction } from '@/hooks/useAction';
import { useBookQuery } from '@/hooks/useBookQuery';
import { BLANK_CELLS, formCellsOf, readTypedPolicy } from '@/rules/import/policy-cells';
import { formDoubts, formFaults } from '@/rules/policies/form-checks';
import { savePolicy } from '@/services/policies/policy-form-service';
import { loadPolicy } from '@/services/policies/policy-service';
import { useToday } from '@/stores/book-store';
import type { PolicyCells } from '@/types/import-types';
import type { Policy, PolicyFacts } from '@/types/policy-types';
import type { ScreenProps } from '@/types/route-types';

type Props = ScreenProps<'PolicyForm'>;

function PolicyForm({ navigation, route, policy }: Props & { policy: Policy | undefined }) {
  const today = useToday();
  const resolver: Resolver<PolicyCells, unknown, PolicyFacts> = (typed) => {
    const { facts, problems } = readTypedPolicy(typed, today, policy);
    const faults = facts ? formFaults(facts, today, policy) : problems;
    if (facts && faults.length === 0) return { values: facts, errors: {} };
    return {
      values: {},
      errors: Object.fromEntries(
        faults.map(({ field, message }) => [field, { type: 'rule', message }])
      ),
    };
  };
  const { control, handleSubmit, formState } = useForm({
    resolver,
    defaultValues: policy
      ? formCellsOf(policy)
      : { ...BLANK_CELLS, paidBy: 'self', ...route.params?.prefill },
  });
  const [savedId, setSavedId] = useState<string | null>(null);
  const [doubted, setDoubted] = useState<{ facts: PolicyFacts; doubts: string[] } | null>(null);
  const write = async (facts: PolicyFacts) => setSavedId(await savePolicy(facts, policy?.id));
  const save = useAction(() =>
    handleSubmit((facts) => {
      const doubts = formDoubts(facts, today, policy).map(({ message }) => message);
      return doubts.length > 0 ? setDoubted({ facts, doubts }) : write(facts);
    })()
  );
  const isNew = policy === undefined;
  useEffect(() => {
    if (savedId && isNew) navigation.replace('PolicyDetail', { id: savedId });
    else if (savedId) navigation.goBack();
  }, [savedId, isNew, navigation]);

  return (
    <Page
      title={isNew ? 'Add a policy' : 'Edit policy'}
      footer={
        <>
          <Notice
            tone="bad"
            message={
              save.error ?? (Object.keys(formState.errors).length > 0 && 'Check the marked fields.')
            }
          />
          <ActionButton label="Save" isBusy={save.isBusy || savedId !== null} onPress={save.run} />
        </>
      }>
      <Notice
        message={policy?.isSample && 'Once changed, this sample is a real policy of yours.'}
      />
      <PolicyFields control={control} />
      {doubted && (
        <AskSheet
          title="Is this right?"
          message={doubted.doubts.join('\n\n')}
          confirmLabel="Save it as it is"
          cancelLabel="Change it"
          onConfirm={() => write(doubted.facts)}
          onClose={() => setDoubted(null)}
        />
      )}
      <DiscardGuard isDirty={formState.isDirty && savedId === null} />
    </Page>
  );
}

export function PolicyFormScreen(props: Props) {
  const stored = useBookQuery(loadPolicy, props.route.params?.id ?? '', useToday());
  if (stored.data !== undefined) return <PolicyForm {...props} policy={stored.data ?? undefined} />;
  return (
    <Page title="Policy">
      <Loaded query={stored}>{() => null}</Loaded>
    </Page>
  );
}
