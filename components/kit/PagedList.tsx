import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  createContext,
  use,
  useEffect,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { useStore } from 'zustand';
import { createPageStore } from '@/stores/page-store';
import type { Listing } from '@/types/query-types';
import { PAGE_SIZE } from '@/utils/listing';
import { ActionButton } from './ActionButton';
import { GhostRow } from './Loaded';
import { Notice } from './Notice';

interface Props<Row> {
  listing: Listing<Row>;
  renderRow(row: Row): ReactNode;
  /** Shown when there are no rows. */
  empty: ReactNode;
  /** Scrolls away with the rows. */
  header?: ReactElement;
  /** About how tall a row is, for its stand-in while its page loads. */
  rowHeight?: number;
}

type Source<Row> = Pick<Props<Row>, 'listing' | 'renderRow' | 'rowHeight'> & {
  store: ReturnType<typeof createPageStore<Row>>;
};

/** New rows reach the cells this way, so that FlashList need not draw their frames again. */
const RowSource = createContext<Source<unknown> | null>(null);

function Cell({ index }: { index: number }) {
  const { listing, store, renderRow, rowHeight } = use(RowSource)!;
  const page = Math.floor(index / PAGE_SIZE);
  const held = useStore(store, (state) => state.pages.get(page));
  useEffect(
    () => (page > 0 ? store.getState().want(listing, page) : undefined),
    [store, listing, page]
  );
  const rows = page === 0 ? listing.firstPage : held?.listing.key === listing.key ? held.rows : [];
  const row = rows[index % PAGE_SIZE];
  return row === undefined ? <GhostRow height={rowHeight} /> : renderRow(row);
}

const renderItem = ({ item }: { item: number }) => <Cell index={item} />;

const CELL = StyleSheet.create({ gaps: { paddingHorizontal: 16, paddingBottom: 8 } });

/** FlashList's own frame of a row takes the gaps, which saves every row a view. */
const CellFrame = ({ style, ...rest }: ViewProps) => <View {...rest} style={[style, CELL.gaps]} />;

const FIRST_REACH = 3 * PAGE_SIZE;
/** Rows beyond the screen's edge are drawn only once the agent scrolls. */
const DRAWN_AHEAD = { still: 0, scrolled: 250 };
const FIRST_BATCH = { initialDrawBatchSize: 8 };
const CONTENT = { paddingTop: 8, paddingBottom: 16 };
const NO_ANCHOR = { disabled: true };

/** A FlashList over a `Listing`. It needs a parent that does not scroll. */
export function PagedList<Row>({ listing, renderRow, empty, header, rowHeight }: Props<Row>) {
  const list = useRef<FlashListRef<number>>(null);
  const [store] = useState(createPageStore<Row>);
  const error = useStore(store, (state) => state.error);
  // FlashList keeps a layout for each item, so it learns of rows only as the agent nears them.
  const [reach, setReach] = useState({ key: listing.key, rows: FIRST_REACH });
  const [scrolledKey, setScrolledKey] = useState<string>();
  if (reach.key !== listing.key) setReach({ key: listing.key, rows: FIRST_REACH });
  const length = Math.min(listing.count, reach.rows);
  const indexes = useMemo(() => Array.from({ length }, (_, index) => index), [length]);
  useLayoutEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [listing.key]);
  const source = useMemo(
    () => ({ listing, store, renderRow, rowHeight }),
    [listing, store, renderRow, rowHeight]
  );

  if (listing.count === 0) {
    return (
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow pt-2">
        {header}
        {empty}
      </ScrollView>
    );
  }
  return (
    <View className="flex-1">
      <Notice tone="bad" message={error}>
        <ActionButton look="plain" label="Try again" onPress={store.getState().retry} />
      </Notice>
      <RowSource value={source as Source<unknown>}>
        <FlashList
          ref={list}
          testID="paged-list"
          tabIndex={0}
          data={indexes}
          renderItem={renderItem}
          CellRendererComponent={CellFrame}
          drawDistance={scrolledKey === listing.key ? DRAWN_AHEAD.scrolled : DRAWN_AHEAD.still}
          overrideProps={FIRST_BATCH}
          onScroll={({ nativeEvent }) =>
            nativeEvent.contentOffset.y > 0 && setScrolledKey(listing.key)
          }
          ListHeaderComponent={header}
          onEndReached={() =>
            length < listing.count && setReach({ key: listing.key, rows: length * 2 })
          }
          onEndReachedThreshold={3}
          maintainVisibleContentPosition={NO_ANCHOR}
          contentContainerStyle={CONTENT}
          keyboardShouldPersistTaps="handled"
        />
      </RowSource>
    </View>
  );
}
