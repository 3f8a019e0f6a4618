import { BlankState, Page } from '@/components/kit';

export function HomeScreen() {
  return (
    <Page title="Home">
      <BlankState icon="construct-outline" title="Not built yet" />
    </Page>
  );
}
