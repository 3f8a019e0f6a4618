import { ProjectionPanel } from '@/components/calculator/ProjectionPanel';
import { QuoteActions } from '@/components/calculator/QuoteActions';
import { FactLine, FigureTile, HeroAmount, Page, Panel, TileGrid, Txt } from '@/components/kit';
import {
  premiumLabel,
  quoteAmounts,
  quoteCaution,
  quoteTerms,
  quoteTitle,
} from '@/rules/calculator/quote-wording';
import type { ScreenProps } from '@/types/route-types';
import { formatMoney } from '@/utils/format';

export function QuoteScreen({ route }: ScreenProps<'Quote'>) {
  const { quote } = route.params;
  return (
    <Page
      title={quote.clientName || 'Quote'}
      subtitle={quoteTitle(quote)}
      hero={
        <HeroAmount label={premiumLabel(quote)} value={formatMoney(quote.installmentPremium)} />
      }>
      <TileGrid>
        {quoteAmounts(quote).map(([label, value]) => (
          <FigureTile key={label} label={label} value={value} />
        ))}
      </TileGrid>
      <QuoteActions quote={quote} />
      <Panel>
        {quoteTerms(quote).map(([label, value]) => (
          <FactLine key={label} label={label} value={value} />
        ))}
        <Txt kind="small" colour="muted">
          {quoteCaution(quote)}
        </Txt>
      </Panel>
      <ProjectionPanel projection={quote.projection} />
    </Page>
  );
}
