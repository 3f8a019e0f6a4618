import { CommonActions, useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Long enough for the screen in view to finish drawing, and shorter than it takes to read. */
const PAUSE_MS = 300;

/** While the agent reads this screen, draws the ones they are likeliest to open next, one at a time. */
export function useDrawAhead(routes: readonly string[]) {
  const navigation = useNavigation();
  useFocusEffect(
    useCallback(() => {
      const timers = routes.map((route, place) =>
        setTimeout(() => navigation.dispatch(CommonActions.preload(route)), (place + 1) * PAUSE_MS)
      );
      return () => timers.forEach(clearTimeout);
    }, [navigation, routes])
  );
}
