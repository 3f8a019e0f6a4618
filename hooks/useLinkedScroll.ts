import { useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView } from 'react-native';

function linkScrolling() {
  const views = new Map<string, ScrollView | null>();
  // A view also reports the moves that it was told to make, sometimes late. Passing those on would
  // drag the leader back, so each view's last known offset and its pending moves are kept.
  const expected = new Map<string, number[]>();

  function scrollTo(x: number, leader?: string) {
    for (const [name, view] of views) {
      if (name === leader) continue;
      expected.set(name, [...(expected.get(name) ?? []), x]);
      view?.scrollTo({ x, animated: false });
    }
  }

  function report(name: string, x: number) {
    const offsets = expected.get(name) ?? [];
    const echo = offsets.findLastIndex((offset) => Math.abs(offset - x) <= 1);
    expected.set(name, echo < 0 ? [x] : offsets.slice(echo));
    if (echo < 0) scrollTo(x, name);
  }

  return {
    /** The props of one sideways `ScrollView`. */
    link: (name: string) => ({
      ref: (view: ScrollView | null) => void views.set(name, view),
      horizontal: true,
      bounces: false,
      decelerationRate: 'fast' as const,
      showsHorizontalScrollIndicator: false,
      scrollEventThrottle: 16,
      onScroll: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
        report(name, nativeEvent.contentOffset.x),
    }),
    scrollTo: (x: number) => scrollTo(x),
  };
}

/** Keeps several sideways `ScrollView`s at one offset, whichever of them is dragged. */
export const useLinkedScroll = () => useState(linkScrolling)[0];
