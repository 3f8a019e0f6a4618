import { RatesPanel } from '@/components/calculator/RatesPanel';
import { Loaded, Notice, Page } from '@/components/kit';
import { useBookQuery } from '@/hooks/useBookQuery';
import { listPlans, RATES_FILE_MB } from '@/services/calculator/plan-service';

export function PlanRatesScreen() {
  const plans = useBookQuery(listPlans);
  return (
    <Page title="Plan rates">
      <Notice
        message={`Replace the estimates with a plan’s real rates. Use a CSV file of up to ${RATES_FILE_MB} MB with the columns Age, Term and Rate. A rate is the yearly or single premium for ₹1,000 of sum assured before any rebate, such as 54.50.`}
      />
      <Loaded query={plans}>
        {(all) => all.map((plan) => <RatesPanel key={plan.planNo} plan={plan} />)}
      </Loaded>
    </Page>
  );
}
