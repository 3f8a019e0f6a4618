import { BlankState, Page } from '@/components/kit';

export function RemindersScreen() {
  return (
    <Page title="Reminders">
      <BlankState icon="construct-outline" title="Not built yet" />
    </Page>
  );
}
