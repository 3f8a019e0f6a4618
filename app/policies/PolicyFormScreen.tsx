import { useEffect, useState } from 'react';
import { useForm, type Resolver } from 'react-hook-form';
import { ActionButton, DiscardGuard, Loaded, Notice, Page } from '@/components/kit';
import { PolicyFields } from '@/components/policies/PolicyFields';
import { useAction } from '@/hooks/useAction';
import { useBookQuery } from '@/hooks/useBookQuery';
import { BLANK_CELLS, formCellsOf, readTypedPolicy } from '@/rules/import/policy-cells';
import { loadPolicy, savePolicy } from '@/services/policies/policy-service';
import { useToday } from '@/stores/book-store';
import type { PolicyCells } from '@/types/import-types';
import type { Policy, PolicyFacts } from '@/types/policy-types';
import type { ScreenProps } from '@/types/route-types';

type Props = ScreenProps<'PolicyForm'>;

function PolicyForm({ navigation, policy }: Pick<Props, 'navigation'> & { policy: Policy | null }) {
  const today = useToday();
  const resolver: Resolver<PolicyCells, unknown, PolicyFacts> = (typed) => {
    const { facts, problems } = readTypedPolicy(typed, today);
    if (facts) return { values: facts, errors: {} };
    return {
      values: {},
      errors: Object.fromEntries(
        problems.map(({ field, message }) => [field, { type: 'rule', message }])
      ),
    };
  };
  const { control, handleSubmit, formState } = useForm({
    resolver,
    defaultValues: policy ? formCellsOf(policy) : BLANK_CELLS,
  });
  const [savedId, setSavedId] = useState<string | null>(null);
  const save = useAction(() =>
    handleSubmit(async (facts) => setSavedId(await savePolicy(facts, policy?.id)))()
  );
  const isNew = policy === null;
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
      <PolicyFields control={control} />
      <DiscardGuard isDirty={formState.isDirty && savedId === null} />
    </Page>
  );
}

export function PolicyFormScreen({ navigation, route }: Props) {
  const stored = useBookQuery(loadPolicy, route.params?.id ?? '', useToday());
  if (stored.data !== undefined) return <PolicyForm navigation={navigation} policy={stored.data} />;
  return (
    <Page title="Policy">
      <Loaded query={stored}>{() => null}</Loaded>
    </Page>
  );
}
