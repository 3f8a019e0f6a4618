import { desc, eq, inArray, sql } from 'drizzle-orm';
import { randomUUID } from 'expo-crypto';
import { changeBook, readBook } from '@/db/connection';
import { quotes } from '@/db/schema/quotes';
import { planTitle } from '@/rules/calculator/quote-wording';
import { foldLowerCase, searchWords } from '@/rules/policies/search';
import type { Day } from '@/types/policy-types';
import type { Quote, QuoteFigures } from '@/types/quote-types';
import { openListing } from '@/utils/listing';

/** A quote has its id before it is saved, so that saving it twice keeps one. */
export const newQuote = (figures: QuoteFigures, clientName: string, quotedOn: Day): Quote => ({
  ...figures,
  id: randomUUID(),
  clientName: clientName.trim(),
  quotedOn,
});

export const saveQuote = (quote: Quote) =>
  changeBook((db) =>
    db
      .insert(quotes)
      .values({ ...quote, createdAt: Date.now() })
      .onConflictDoNothing()
  );

/** The copy keeps the date as well as the figures, which were worked out at that day's rates. */
export const duplicateQuote = (quote: Quote, clientName: string) =>
  saveQuote(newQuote(quote, clientName, quote.quotedOn));

export const renameQuote = ({ id }: Quote, clientName: string) =>
  changeBook((db) =>
    db.update(quotes).set({ clientName: clientName.trim() }).where(eq(quotes.id, id))
  );

export const deleteQuote = (id: string) =>
  changeBook((db) => db.delete(quotes).where(eq(quotes.id, id)));

export const isQuoteSaved = async (id: string) =>
  (await readBook((db) => db.select({ id: quotes.id }).from(quotes).where(eq(quotes.id, id))))
    .length > 0;

const NEWEST_FIRST = [desc(quotes.createdAt), desc(sql`rowid`)];

/** The quotes whose client or plan has every word of the search, newest first. */
export async function listQuotes(search = '') {
  const { id, clientName, planNo } = quotes;
  const all = await readBook((db) =>
    db
      .select({ id, clientName, planNo })
      .from(quotes)
      .orderBy(...NEWEST_FIRST)
  );
  const words = searchWords(search);
  const ids = all.flatMap((quote) => {
    const text = foldLowerCase(`${quote.clientName} ${planTitle(quote)}`.toLowerCase());
    return words.every((word) => text.includes(word)) ? [quote.id] : [];
  });
  return openListing<Quote>(`quotes ${search}`, ids.length, (offset, limit) =>
    readBook((db) =>
      db
        .select()
        .from(quotes)
        .where(inArray(id, ids.slice(offset, offset + limit)))
        .orderBy(...NEWEST_FIRST)
    )
  );
}
