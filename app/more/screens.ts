import { SettingsScreen } from './SettingsScreen';

export const moreScreens = {
  Settings: SettingsScreen,
};
