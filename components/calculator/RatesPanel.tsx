import { useState } from 'react';
import { pickFile } from '@/device/file-picker';
import { useAction } from '@/hooks/useAction';
import { formatYears, INDICATIVE, planTitle } from '@/rules/calculator/quote-wording';
import { loadPlanRates, restoreBundledRates } from '@/services/calculator/plan-service';
import { showToast } from '@/stores/toast-store';
import type { Plan } from '@/types/quote-types';
import { formatCount } from '@/utils/format';
import { ActionButton, AskSheet, FactLine, Notice, Panel } from '../kit';

export function RatesPanel({ plan }: { plan: Plan }) {
  const { planNo } = plan;
  const [isRestoring, setRestoring] = useState(false);
  const load = useAction(async () => {
    const file = await pickFile();
    if (!file) return;
    await loadPlanRates(planNo, file);
    showToast(`Plan ${planNo} now uses your rates.`);
  });
  return (
    <Panel title={planTitle(plan)}>
      <FactLine
        label="Rates"
        value={
          plan.isIndicative
            ? `Bundled (${INDICATIVE})`
            : `${formatCount(plan.rates.length)} of yours`
        }
      />
      <FactLine label="Ages" value={`${plan.minAge} to ${plan.maxAge}`} />
      <FactLine label="Terms" value={formatYears(plan.terms)} />
      <Notice tone="bad" message={load.error && `No rates were loaded. ${load.error}`} />
      <ActionButton
        look="outlined"
        label={`Load rates for ${planNo}`}
        isBusy={load.isBusy}
        onPress={load.run}
      />
      {!plan.isIndicative && (
        <ActionButton
          look="plain"
          label={`Use bundled rates for ${planNo}`}
          onPress={() => setRestoring(true)}
        />
      )}
      {isRestoring && (
        <AskSheet
          title="Go back to the bundled rates?"
          message={`The rates you loaded for plan ${planNo} are removed. Saved quotes keep their figures.`}
          confirmLabel="Remove my rates"
          onConfirm={() => restoreBundledRates(planNo)}
          onClose={() => setRestoring(false)}
        />
      )}
    </Panel>
  );
}
