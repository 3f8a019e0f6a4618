import { BackupScreen } from './BackupScreen';
import { SettingsScreen } from './SettingsScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Backup: undefined;
    }
  }
}

export const moreScreens = {
  Settings: SettingsScreen,
  Backup: BackupScreen,
};
