import { ClientScreen } from './ClientScreen';
import { ClientsScreen } from './ClientsScreen';
import { FindPhonesScreen } from './FindPhonesScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Client: { id: number };
      Clients: undefined;
      FindPhones: undefined;
    }
  }
}

export const clientScreens = {
  Client: () => ClientScreen,
  Clients: () => ClientsScreen,
  FindPhones: () => FindPhonesScreen,
};
