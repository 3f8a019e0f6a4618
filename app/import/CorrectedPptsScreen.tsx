import {
  ActionButton,
  BlankState,
  FactLine,
  Loaded,
  Page,
  PagedList,
  StripeCard,
  Txt,
} from '@/components/kit';
import { NOT_KNOWN } from '@/constants/labels';
import { useAction } from '@/hooks/useAction';
import { useBookQuery } from '@/hooks/useBookQuery';
import { formatPlan } from '@/rules/policies/policy-text';
import { dismissCorrections, listCorrections } from '@/services/import/correction-service';
import type { ScreenProps } from '@/types/route-types';
import { formatCounted, formatDay } from '@/utils/format';

export function CorrectedPptsScreen({ navigation }: ScreenProps<'CorrectedPpts'>) {
  const corrections = useBookQuery(listCorrections);
  const dismiss = useAction(async () => {
    await dismissCorrections();
    navigation.goBack();
  }, 'toast');
  return (
    <Page
      title="Corrected policies"
      subtitle="On these plans, premiums end before the term. Open any that is wrong, and edit it."
      scrolls={false}
      footer={
        <ActionButton label="I have seen these" isBusy={dismiss.isBusy} onPress={dismiss.run} />
      }>
      <Loaded query={corrections}>
        {(listing) => (
          <PagedList
            listing={listing}
            renderRow={({
              id,
              holderName,
              policyNo,
              ppt,
              pptBefore,
              pptSource,
              maturityDate,
              ...plan
            }) => (
              <StripeCard
                testID="corrected-policy"
                tone="brand"
                onPress={() => navigation.navigate('PolicyDetail', { id })}>
                <Txt kind="heading">{holderName}</Txt>
                <Txt kind="small" colour="muted">{`${policyNo} · ${formatPlan(plan)}`}</Txt>
                {ppt !== pptBefore || pptSource === 'unknown' ? (
                  <FactLine
                    label="PPT"
                    value={`${pptBefore} → ${pptSource === 'unknown' ? 'not known' : formatCounted(ppt, 'year')}`}
                  />
                ) : null}
                <FactLine
                  label="Maturity date"
                  value={maturityDate === null ? NOT_KNOWN : formatDay(maturityDate)}
                />
              </StripeCard>
            )}
            empty={<BlankState icon="checkmark-circle-outline" title="Nothing is left to see" />}
          />
        )}
      </Loaded>
    </Page>
  );
}
