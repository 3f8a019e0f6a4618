import { count, desc, eq, sql } from 'drizzle-orm';
import { randomUUID } from 'expo-crypto';
import { changeBook, readBook } from '@/db/connection';
import { quotes } from '@/db/schema/quotes';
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

export const deleteQuote = (id: string) =>
  changeBook((db) => db.delete(quotes).where(eq(quotes.id, id)));

export const isQuoteSaved = async (id: string) =>
  (await readBook((db) => db.select({ id: quotes.id }).from(quotes).where(eq(quotes.id, id))))
    .length > 0;

/** Newest first. */
export async function listQuotes() {
  const [size] = await readBook((db) => db.select({ count: count() }).from(quotes));
  return openListing<Quote>('quotes', size!.count, (offset, limit) =>
    readBook((db) =>
      db
        .select()
        .from(quotes)
        .orderBy(desc(quotes.createdAt), desc(sql`rowid`))
        .limit(limit)
        .offset(offset)
    )
  );
}
