import { ProjectionPanel } from '@/components/calculator/ProjectionPanel';
import { QuoteActions } from '@/components/calculator/QuoteActions';
import {
  FactLine,
  FigureTile,
  HeroAmount,
  Notice,
  Page,
  Panel,
  TileGrid,
  Txt,
} from '@/components/kit';
import { quotedOn, quoteWords } from '@/rules/calculator/quote-wording';
import type { ScreenProps } from '@/types/route-types';

export function QuoteScreen({ route }: ScreenProps<'Quote'>) {
  const { quote } = route.params;
  const { title, premium, amounts, terms, shortfall, caution, projectionTitle } = quoteWords(quote);
  return (
    <Page
      title={quote.clientName || 'Quote'}
      subtitle={title}
      hero={<HeroAmount label={premium[0]} value={premium[1]} />}>
      <Notice tone="bad" message={shortfall} />
      <TileGrid>
        {amounts.map(([label, value]) => (
          <FigureTile key={label} label={label} value={value} />
        ))}
      </TileGrid>
      <QuoteActions quote={quote} />
      <Panel>
        {[...terms, quotedOn(quote)].map(([label, value]) => (
          <FactLine key={label} label={label} value={value} />
        ))}
        <Txt kind="small" colour="muted">
          {caution}
        </Txt>
      </Panel>
      <ProjectionPanel title={projectionTitle} projection={quote.projection} />
    </Page>
  );
}
