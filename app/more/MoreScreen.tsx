import { BlankState, Page } from '@/components/kit';

export function MoreScreen() {
  return (
    <Page title="More">
      <BlankState icon="construct-outline" title="Not built yet" />
    </Page>
  );
}
