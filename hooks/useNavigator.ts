import {
  NavigationContainerRefContext,
  type NavigationContainerRef,
} from '@react-navigation/native';
import { use } from 'react';

/**
 * For rows that open another screen. Unlike a screen's own `useNavigation`, it never changes, so a
 * row that was drawn ahead is not drawn again when its screen is shown.
 */
export const useNavigator = () =>
  use(NavigationContainerRefContext) as NavigationContainerRef<ReactNavigation.RootParamList>;
