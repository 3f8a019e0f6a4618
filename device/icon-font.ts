import Ionicons from '@expo/vector-icons/Ionicons';

/** Text that a phone draws before its font has loaded keeps the wrong one. */
export const loadIconFont = () => Ionicons.loadFont();
