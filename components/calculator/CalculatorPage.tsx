import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useBookQuery } from '@/hooks/useBookQuery';
import { useCalculatorForm } from '@/hooks/useCalculatorForm';
import { listPlans } from '@/services/calculator/plan-service';
import { newQuote } from '@/services/calculator/quote-service';
import { useToday } from '@/stores/book-store';
import type { Quote } from '@/types/quote-types';
import { ActionButton, Loaded, Page, Txt } from '../kit';
import { CalculatorFields } from './CalculatorFields';

interface Props {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  /** A quote whose choices fill the form. */
  start?: Quote;
}

export function CalculatorPage({ start, ...frame }: Props) {
  const navigation = useNavigation();
  const today = useToday();
  const plans = useBookQuery(listPlans);
  const draft = useCalculatorForm(plans.data, start);
  // Rates that were just replaced must not price a quote.
  const figures = plans.isFresh ? draft?.figures : undefined;
  const calculate = () =>
    draft &&
    figures &&
    navigation.navigate('Quote', { quote: newQuote(figures, draft.form.clientName, today) });
  return (
    <Page
      {...frame}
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
