import { RatesPanel } from '@/components/calculator/RatesPanel';
import { Loaded, Notice, Page } from '@/components/kit';
import { useBookQuery } from '@/hooks/useBookQuery';
import { listPlans } from '@/services/calculator/plan-service';
import { RATES_FILE_MB } from '@/services/calculator/rate-file-service';

export function PlanRatesScreen() {
  const plans = useBookQuery(listPlans);
  return (
    <Page title="Plan rates">
      <Notice
        message={`Replace the estimates with a plan’s real rates. Use a workbook or CSV of up to ${RATES_FILE_MB} MB, with ages down and terms across. A rate is the yearly or single premium for ₹1,000 of sum assured before any rebate, such as 54.50.`}
      />
      <Loaded query={plans}>
        {(all) => all.map((plan) => <RatesPanel key={plan.planNo} plan={plan} />)}
      </Loaded>
    </Page>
  );
}
