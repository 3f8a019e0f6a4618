import { BlankState, Page } from '@/components/kit';

export function CalculatorScreen() {
  return (
    <Page title="Calculator">
      <BlankState icon="construct-outline" title="Not built yet" />
    </Page>
  );
}
