require('../../support/phone-globals');

// What Node has and Hermes lacks.
delete Array.prototype.toSorted;
delete Object.groupBy;

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock')
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 360, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(740),
    measureFirstChildLayout: box(740),
    measureItemLayout: box(120),
  };
});
jest.mock('expo-notifications', () => require('../fakes/notifications'));
jest.mock('expo-contacts', () => require('../fakes/contacts'));
jest.mock('expo-camera', () => require('../fakes/views'));
jest.mock('react-native-webview', () => require('../fakes/views'));
jest.mock('react-native-view-shot', () => require('../fakes/views'));
jest.mock('expo-clipboard', () => ({
  setStringAsync: async (text) => Boolean((require('../fakes/phone').phone.clipboard = text)),
}));
jest.mock('expo/src/environment/ExpoGo', () => ({
  isRunningInExpoGo: () => require('../fakes/phone').phone.isExpoGo,
}));
jest.mock('expo-sqlite', () => ({
  async openDatabaseAsync() {
    const { exec, query } = require('@/scripts/node/sqlite-driver').openNodeDriver();
    return {
      execAsync: exec,
      prepareAsync: async (source) => ({
        async executeForRawResultAsync(params) {
          const rows = await query(source, params);
          return { getAllAsync: async () => rows };
        },
        async finalizeAsync() {},
      }),
    };
  },
}));

require('../fakes/system').installSystem();
require('../fakes/native-modules').installNativeModules();
require('./styles').loadStyles();
