import { CalculatorPage } from '@/components/calculator/CalculatorPage';
import type { ScreenProps } from '@/types/route-types';

export function ReworkScreen({ route }: ScreenProps<'Rework'>) {
  return (
    <CalculatorPage
      title="Rework quote"
      subtitle="A new quote at today’s rates. The saved one stays."
      start={route.params.quote}
    />
  );
}
