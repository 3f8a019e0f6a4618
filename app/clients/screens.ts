declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Client: { id: number };
      Clients: undefined;
      FindPhones: undefined;
    }
  }
}

export const clientScreens = {};
