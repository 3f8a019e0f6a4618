import { useState } from 'react';
import { pickFile } from '@/device/file-picker';
import { shareFile } from '@/device/file-sharing';
import { useAction } from '@/hooks/useAction';
import { offered } from '@/rules/calculator/plans';
import { planTitle } from '@/rules/calculator/quote-wording';
import { loadedSpans, rateGrid } from '@/rules/calculator/rate-text';
import { restoreBundledRates } from '@/services/calculator/plan-service';
import { readRatesFile } from '@/services/calculator/rate-file-service';
import type { Plan, PlanRate } from '@/types/quote-types';
import { csvFile } from '@/utils/csv';
import { formatCount } from '@/utils/format';
import { ActionButton, AskSheet, FactLine, Notice, Panel } from '../kit';
import { RatesPreviewSheet } from './RatesPreviewSheet';

export function RatesPanel({ plan }: { plan: Plan }) {
  const { planNo } = plan;
  const [isRestoring, setRestoring] = useState(false);
  const [previewed, setPreviewed] = useState<PlanRate[] | null>(null);
  const load = useAction(async () => {
    const file = await pickFile();
    if (file) setPreviewed(await readRatesFile(planNo, file));
  });
  const template = useAction(
    () => shareFile(`plan-${planNo}-rates.csv`, csvFile(rateGrid(plan)), 'text/csv'),
    'toast'
  );
  const own = offered(plan.loaded).length;
  return (
    <Panel title={planTitle(plan)}>
      <FactLine label="Bundled (Indicative)" value={formatCount(plan.rates.length - own)} />
      <FactLine label="Your rates" value={own > 0 ? formatCount(own) : 'None'} />
      {loadedSpans(plan).map(({ ages, terms }) => (
        <FactLine key={ages} label={`Age ${ages}`} value={`Term ${terms}`} />
      ))}
      <Notice tone="bad" message={load.error && `No rates were loaded. ${load.error}`} />
      <ActionButton
        look="outlined"
        label={`Load rates for ${planNo}`}
        isBusy={load.isBusy}
        onPress={load.run}
      />
      <ActionButton look="plain" label={`Get the template for ${planNo}`} onPress={template.run} />
      {own > 0 && (
        <ActionButton
          look="plain"
          label={`Use bundled rates for ${planNo}`}
          onPress={() => setRestoring(true)}
        />
      )}
      {previewed && (
        <RatesPreviewSheet plan={plan} rates={previewed} onClose={() => setPreviewed(null)} />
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
