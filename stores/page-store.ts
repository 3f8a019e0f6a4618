import { createStore } from 'zustand';
import type { Listing } from '@/types/query-types';
import { explain } from '@/utils/errors';
import { PAGE_SIZE } from '@/utils/listing';

const PAGES_KEPT = 16;

interface PageState<Row> {
  pages: ReadonlyMap<number, { listing: Listing<Row>; rows: Row[] }>;
  error: string | null;
  /** Asks for a page for as long as a row of it is drawn. Returns the function that stops asking. */
  want(listing: Listing<Row>, page: number): () => void;
  retry(): void;
}

/** Holds only the pages near the one in view, so memory does not grow with the list. */
export function createPageStore<Row>() {
  const wanted = new Set<{ listing: Listing<Row>; page: number }>();
  let isReading = false;

  return createStore<PageState<Row>>((set, get) => {
    async function readWanted() {
      const next = [...wanted].find(
        ({ listing, page }) => get().pages.get(page)?.listing !== listing
      );
      if (isReading || !next) return;
      const { listing, page } = next;
      isReading = true;
      try {
        const rows = await listing.read(page * PAGE_SIZE, PAGE_SIZE);
        const nearest = [...get().pages]
          .sort(([a], [b]) => Math.abs(a - page) - Math.abs(b - page))
          .slice(0, PAGES_KEPT - 1);
        set({ pages: new Map(nearest).set(page, { listing, rows }), error: null });
      } catch (error) {
        return set({ error: explain(error) });
      } finally {
        isReading = false;
      }
      void readWanted();
    }
    return {
      pages: new Map(),
      error: null,
      want(listing, page) {
        const wish = { listing, page };
        wanted.add(wish);
        void readWanted();
        return () => void wanted.delete(wish);
      },
      retry: () => void readWanted(),
    };
  });
}
