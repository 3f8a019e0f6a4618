import { useState } from 'react';
import { QuoteCard } from '@/components/calculator/QuoteCard';
import { CLIENT_NAME_FIELD } from '@/components/calculator/CalculatorFields';
import {
  ActionButton,
  AskSheet,
  BlankState,
  Loaded,
  Page,
  PagedList,
  PromptSheet,
} from '@/components/kit';
import { useBookQuery } from '@/hooks/useBookQuery';
import { deleteQuote, duplicateQuote, listQuotes } from '@/services/calculator/quote-service';
import type { Quote } from '@/types/quote-types';
import type { ScreenProps } from '@/types/route-types';
import { formatCounted } from '@/utils/format';

export function SavedQuotesScreen({ navigation }: ScreenProps<'SavedQuotes'>) {
  const saved = useBookQuery(listQuotes);
  const [copying, setCopying] = useState<Quote | null>(null);
  const [deleting, setDeleting] = useState<Quote | null>(null);
  return (
    <Page
      title="Saved quotes"
      subtitle={saved.data && formatCounted(saved.data.count, 'quote')}
      scrolls={false}>
      <Loaded query={saved}>
        {(listing) => (
          <PagedList
            listing={listing}
            rowHeight={128}
            renderRow={(quote) => (
              <QuoteCard
                quote={quote}
                onDuplicate={() => setCopying(quote)}
                onDelete={() => setDeleting(quote)}
              />
            )}
            empty={
              <BlankState
                icon="bookmarks-outline"
                title="No saved quotes"
                hint="Work out a premium, then tap Save quote.">
                <ActionButton
                  label="Open the calculator"
                  onPress={() => navigation.popTo('Tabs', { screen: 'Calculator' })}
                />
              </BlankState>
            }
          />
        )}
      </Loaded>
      {copying && (
        <PromptSheet
          {...CLIENT_NAME_FIELD}
          title="Duplicate this quote"
          hint={`The copy keeps the same figures, which are for age ${copying.age}.`}
          initial={copying.clientName}
          onSave={(name) => duplicateQuote(copying, name)}
          onClose={() => setCopying(null)}
        />
      )}
      {deleting && (
        <AskSheet
          title="Delete this quote?"
          message={`${deleting.clientName || 'Unnamed quote'}, plan ${deleting.planNo}. This cannot be undone.`}
          confirmLabel="Delete"
          onConfirm={() => deleteQuote(deleting.id)}
          onClose={() => setDeleting(null)}
        />
      )}
    </Page>
  );
}
