import { create } from 'zustand';

export interface Spot {
  x: number;
  y: number;
}

/** How far a thumb strays between the two halves of a double tap. */
export const STRAY = 20;
export const DOUBLE_TAP_MS = 300;

/** Where the agent has just tapped, for as long as another tap there would be a slip. */
export const useTapStore = create<{ spot: Spot | null }>(() => ({ spot: null }));

let timer: ReturnType<typeof setTimeout> | undefined;

/** Notes a tap. False for the second half of a double tap. */
export function takeTap(spot: Spot) {
  const last = useTapStore.getState().spot;
  if (last && Math.abs(last.x - spot.x) < STRAY && Math.abs(last.y - spot.y) < STRAY) return false;
  useTapStore.setState({ spot });
  clearTimeout(timer);
  timer = setTimeout(() => useTapStore.setState({ spot: null }), DOUBLE_TAP_MS);
  return true;
}
