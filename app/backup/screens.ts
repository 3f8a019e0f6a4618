import { BackupScreen } from './BackupScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Backup: undefined;
    }
  }
}

export const backupScreens = {
  Backup: () => BackupScreen,
};
