import Ionicons from '@expo/vector-icons/Ionicons';

/** A browser draws the icons when their font arrives, so nothing waits for it. */
export const loadIconFont = async () => void Ionicons.loadFont().catch(console.warn);
