import { useColorScheme } from 'react-native';
import { PALETTE } from '@/constants/theme';

/** The theme's colours, for props that take no class. */
export const usePalette = () => PALETTE[useColorScheme() === 'dark' ? 'dark' : 'light'];
