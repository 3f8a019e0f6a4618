import { View } from 'react-native';
import { ActionButton, Loaded, Notice, Page, Panel, Txt } from '@/components/kit';
import { printDocument, sharePdf } from '@/device/printing';
import { useAction } from '@/hooks/useAction';
import { useBookQuery } from '@/hooks/useBookQuery';
import { planTitle } from '@/rules/calculator/quote-wording';
import { signatureOf } from '@/rules/messages/signature';
import { brochureDocument } from '@/services/calculator/documents';
import { listPlans } from '@/services/calculator/plan-service';
import { useProfile } from '@/stores/book-store';
import type { Plan } from '@/types/quote-types';

function BrochurePanel({ plan }: { plan: Plan }) {
  const signature = signatureOf(useProfile());
  const print = useAction(() => printDocument(brochureDocument(plan, signature)));
  const pdf = useAction(() => sharePdf(`plan-${plan.planNo}`, brochureDocument(plan, signature)));
  return (
    <Panel title={planTitle(plan)}>
      <Txt colour="muted">{plan.brochure.summary}</Txt>
      <View className="flex-row gap-2">
        <ActionButton
          className="flex-1"
          look="outlined"
          icon="print-outline"
          label={`Print ${plan.planNo}`}
          isBusy={print.isBusy}
          onPress={print.run}
        />
        <ActionButton
          className="flex-1"
          look="outlined"
          icon="document-text-outline"
          label={`PDF ${plan.planNo}`}
          isBusy={pdf.isBusy}
          onPress={pdf.run}
        />
      </View>
      <Notice tone="bad" message={print.error ?? pdf.error} />
    </Panel>
  );
}

export function BrochuresScreen() {
  const plans = useBookQuery(listPlans);
  return (
    <Page title="Brochures" subtitle="One A4 page a plan, with your name on it">
      <Loaded query={plans}>
        {(all) => all.map((plan) => <BrochurePanel key={plan.planNo} plan={plan} />)}
      </Loaded>
    </Page>
  );
}
