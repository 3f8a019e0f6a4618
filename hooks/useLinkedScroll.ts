import { useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView } from 'react-native';

/** A follower reports each move that it was told to make. For this long, those are not obeyed. */
const ECHO_MS = 150;

function linkScrolling() {
  const views = new Map<string, ScrollView | null>();
  let leader = '';
  let ledAt = -Infinity;
  return {
    /** The props of one sideways `ScrollView`. */
    link: (name: string) => ({
      ref: (view: ScrollView | null) => void views.set(name, view),
      horizontal: true,
      bounces: false,
      showsHorizontalScrollIndicator: false,
      scrollEventThrottle: 16,
      onScrollBeginDrag: () => void (leader = name),
      onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
        if (name !== leader && performance.now() - ledAt < ECHO_MS) return;
        leader = name;
        ledAt = performance.now();
        for (const [other, view] of views)
          if (other !== name) view?.scrollTo({ x: nativeEvent.contentOffset.x, animated: false });
      },
    }),
    scrollTo: (x: number) => views.forEach((view) => view?.scrollTo({ x, animated: false })),
  };
}

/** Keeps several sideways `ScrollView`s at one offset, whichever of them is dragged. */
export const useLinkedScroll = () => useState(linkScrolling)[0];
