import { useState } from 'react';
import { CLIENT_NAME_FIELD } from '@/components/calculator/CalculatorFields';
import { QuoteCard, type QuoteAction } from '@/components/calculator/QuoteCard';
import {
  ActionButton,
  AskSheet,
  BlankState,
  FindBox,
  Loaded,
  Page,
  PagedList,
  PromptSheet,
} from '@/components/kit';
import { useBookQuery } from '@/hooks/useBookQuery';
import {
  deleteQuote,
  duplicateQuote,
  listQuotes,
  renameQuote,
} from '@/services/calculator/quote-service';
import type { Quote } from '@/types/quote-types';
import type { ScreenProps } from '@/types/route-types';
import { formatCounted } from '@/utils/format';

interface Asked {
  action: QuoteAction;
  quote: Quote;
}

function ActionSheet({ action, quote, onClose }: Asked & { onClose(): void }) {
  if (action === 'Delete') {
    return (
      <AskSheet
        title="Delete this quote?"
        message={`${quote.clientName || 'Unnamed quote'}, plan ${quote.planNo}. This cannot be undone.`}
        confirmLabel="Delete"
        onConfirm={() => deleteQuote(quote.id)}
        onClose={onClose}
      />
    );
  }
  return (
    <PromptSheet
      {...CLIENT_NAME_FIELD}
      title={`${action} this quote`}
      hint={`The figures stay the same, and are for age ${quote.age}.`}
      initial={quote.clientName}
      onSave={(name) => (action === 'Rename' ? renameQuote : duplicateQuote)(quote, name)}
      onClose={onClose}
    />
  );
}

export function SavedQuotesScreen({ navigation }: ScreenProps<'SavedQuotes'>) {
  const [search, setSearch] = useState('');
  const saved = useBookQuery(listQuotes, search);
  const [asked, setAsked] = useState<Asked | null>(null);
  const act = (action: QuoteAction, quote: Quote) =>
    action === 'Rework' ? navigation.navigate('Rework', { quote }) : setAsked({ action, quote });
  const empty = search.trim() ? (
    <BlankState
      icon="search-outline"
      title="No quote matches"
      hint="Try a client’s name or a plan."
    />
  ) : (
    <BlankState
      icon="bookmarks-outline"
      title="No saved quotes"
      hint="Work out a premium, then tap Save quote.">
      <ActionButton
        label="Open the calculator"
        onPress={() => navigation.popTo('Tabs', { screen: 'Calculator' })}
      />
    </BlankState>
  );
  return (
    <Page
      title="Saved quotes"
      subtitle={saved.data && formatCounted(saved.data.count, 'quote')}
      hero={
        <FindBox
          label="Search by client or plan"
          placeholder="Client or plan"
          value={search}
          onChange={setSearch}
        />
      }
      scrolls={false}>
      <Loaded query={saved}>
        {(listing) => (
          <PagedList
            listing={listing}
            rowHeight={172}
            renderRow={(quote) => (
              <QuoteCard quote={quote} onAct={(action) => act(action, quote)} />
            )}
            empty={empty}
          />
        )}
      </Loaded>
      {asked && <ActionSheet {...asked} onClose={() => setAsked(null)} />}
    </Page>
  );
}
