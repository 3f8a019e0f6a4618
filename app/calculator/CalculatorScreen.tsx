import { useNavigation } from '@react-navigation/native';
import { CalculatorFields } from '@/components/calculator/CalculatorFields';
import { ActionButton, IconAction, Loaded, Page, Txt } from '@/components/kit';
import { useBookQuery } from '@/hooks/useBookQuery';
import { useCalculatorForm } from '@/hooks/useCalculatorForm';
import { listPlans } from '@/services/calculator/plan-service';
import { newQuote } from '@/services/calculator/quote-service';
import { useToday } from '@/stores/book-store';

export function CalculatorScreen() {
  const navigation = useNavigation();
  const today = useToday();
  const plans = useBookQuery(listPlans);
  const draft = useCalculatorForm(plans.data);
  // Rates that were just replaced must not price a quote.
  const figures = plans.isFresh ? draft?.figures : undefined;
  const calculate = () =>
    draft &&
    figures &&
    navigation.navigate('Quote', { quote: newQuote(figures, draft.form.clientName, today) });

  return (
    <Page
      title="Calculator"
      actions={
        <>
          <IconAction
            icon="bookmarks-outline"
            label="Saved quotes"
            colour="on-hero"
            onPress={() => navigation.navigate('SavedQuotes')}
          />
          <IconAction
            icon="options-outline"
            label="Plan rates"
            colour="on-hero"
            onPress={() => navigation.navigate('PlanRates')}
          />
        </>
      }
      footer={
        <>
          {draft && !draft.figures && (
            <Txt kind="small" colour="muted" className="text-center">
              {draft.nextStep}
            </Txt>
          )}
          <ActionButton label="Calculate" disabled={!figures} onPress={calculate} />
        </>
      }>
      <Loaded query={plans}>
        {(all) => draft && <CalculatorFields plans={all} draft={draft} />}
      </Loaded>
    </Page>
  );
}
