import { useState } from 'react';
import { View } from 'react-native';
import { ActionButton, Loaded, Notice, Page, Panel, Txt } from '@/components/kit';
import { LanguageChooser } from '@/components/messages/LanguageChooser';
import { printDocument, sharePdf } from '@/device/printing';
import { useAction } from '@/hooks/useAction';
import { useBookQuery } from '@/hooks/useBookQuery';
import { useClientVoice } from '@/hooks/useClientVoice';
import { ON_SCREEN, planTitle } from '@/rules/calculator/quote-wording';
import type { Phrase } from '@/rules/messages/wordings/en';
import { brochureDocument } from '@/services/calculator/brochure-document';
import { listPlans } from '@/services/calculator/plan-service';
import type { Language } from '@/types/language-types';
import type { Plan } from '@/types/quote-types';

function BrochurePanel({ plan, makePage }: { plan: Plan; makePage(): string }) {
  const print = useAction(() => printDocument(makePage()));
  const pdf = useAction(() => sharePdf(`plan-${plan.planNo}`, makePage()));
  return (
    <Panel title={planTitle(plan)}>
      <Txt colour="muted">{ON_SCREEN.say(plan.brochure.summary as Phrase)}</Txt>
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
  const [language, setLanguage] = useState<Language | null>(null);
  const { voice, signature, error } = useClientVoice(language);
  return (
    <Page title="Brochures" subtitle="One A4 page a plan, with your name on it">
      <LanguageChooser label="Print in" chosen={language} onPick={setLanguage} />
      <Notice tone="bad" message={error} />
      <Loaded query={plans}>
        {(all) =>
          voice &&
          all.map((plan) => (
            <BrochurePanel
              key={plan.planNo}
              plan={plan}
              makePage={() => brochureDocument(plan, signature, voice)}
            />
          ))
        }
      </Loaded>
    </Page>
  );
}
