import { setTimeout as wait } from 'node:timers/promises';
import { format } from 'node:util';
import { fireEvent, render, screen, within } from '@testing-library/react-native/pure';
import { DeviceEventEmitter } from 'react-native';
import { AppRoot } from '@/app/AppRoot';
import { readBook } from '@/db/connection';
import { commitImport } from '@/services/import/commit-service';
import { planImport } from '@/services/import/plan-service';
import { saveProfile } from '@/services/settings/profile-service';
import { startBook } from '@/stores/book-store';
import { hideToast } from '@/stores/toast-store';
import { deleteAllData } from '@/stores/whole-book-actions';
import { fileOf, TODAY } from '../../support/book';
import { resetPhone } from '../fakes/phone';
import { setAppState, setColourScheme } from '../fakes/system';
import { styleFaults } from './styles';

const PATIENCE_MS = 30_000;
const NOW = new Date(2027, 0, 6, 10);
const ALL_BUT_DATE =
  'hrtime nextTick performance queueMicrotask requestAnimationFrame cancelAnimationFrame requestIdleCallback cancelIdleCallback setImmediate clearImmediate setInterval clearInterval setTimeout clearTimeout';

const logged = [];

/** Retries until it stops throwing, on Node's own timers, which run while the app's are stopped. */
export async function until(check) {
  for (const start = process.uptime(); ; await wait(10)) {
    try {
      return await check();
    } catch (error) {
      if ((process.uptime() - start) * 1000 > PATIENCE_MS) throw error;
    }
  }
}

const sheets = () => top().findAll(({ type }) => type === 'Modal');
const top = () => screen.UNSAFE_root;
/** The top sheet when one is open, or else the screen. Screens beneath are hidden from queries. */
const front = () => within(sheets().at(-1) ?? top());

const textOf = (node) => (typeof node === 'string' ? node : node.children.map(textOf).join(''));
const texts = () => front().queryAllByText(/./).map(textOf);
const matches = (text, wanted) =>
  typeof wanted === 'string' ? text === wanted : wanted.test(text);
const notFound = (what) => new Error(`No ${what} among: ${texts().join(' | ')}`);

function control(name) {
  const found = front()
    .queryAllByRole(/^(?:button|tab|switch|radio|checkbox|link)$/, { name, disabled: false })
    .at(0);
  if (!found) throw notFound(`control ${name}`);
  return found;
}

/** NativeWind also wakes the renders that React threw away in earlier tests, and React warns of each. */
async function changeScheme(scheme) {
  const before = logged.length;
  setColourScheme(scheme);
  await wait(0);
  logged.length = before;
}

/** The app as an agent handles it. */
export const app = {
  texts,
  front,
  sheets,
  control: (name) => until(() => control(name)),
  findAll: (test) => top().findAll(test),
  host: (type) => until(() => top().findByType(type)),
  get navigation() {
    return top().find(({ props }) => props.route?.name === 'Tabs' && props.navigation).props
      .navigation;
  },

  get route() {
    return app.navigation.getState().routes.at(-1).name;
  },

  /** Lets the book answer and the screen draw, until neither has more to do. */
  async settle() {
    for (let round = 0; round < 3; round++) {
      await wait(5);
      await readBook(async () => {});
    }
  },

  /** Starts the app for an agent who has been through onboarding and imported these files. */
  async start({ files = [], profile = {}, prepare, firstControl = 'More', scheme = 'light' } = {}) {
    if (profile) {
      await saveProfile({ agentCode: 'A1', name: 'Meera', signature: '90000 00000', ...profile });
    }
    for (const content of files) await commitImport(await planImport(fileOf(content), TODAY));
    await prepare?.();
    await startBook();
    await changeScheme(scheme);
    render(<AppRoot />);
    await until(() => control(profile ? firstControl : 'Restore a backup'));
    await app.settle();
  },

  async open(name, params) {
    app.navigation.navigate(name, params);
    await app.settle();
  },
  openTab: (name, params) => app.open('Tabs', { screen: name, params }),

  async tap(...names) {
    for (const name of names) {
      fireEvent.press(await until(() => control(name)));
      await app.settle();
    }
  },
  /** Gives every view that waits for its size a phone's. */
  async layOut() {
    const layout = { x: 0, y: 0, width: 360, height: 640 };
    for (const view of top().findAll(({ type, props }) => type === 'View' && props.onLayout)) {
      view.props.onLayout({ nativeEvent: { layout }, persist() {} });
    }
    await app.settle();
  },
  async fill(values) {
    for (const [label, text] of Object.entries(values)) {
      const isField = ({ type, props }) => type === 'TextInput' && props['aria-label'] === label;
      fireEvent.changeText(await until(() => (sheets().at(-1) ?? top()).find(isField)), text);
    }
  },
  shows: (wanted) => texts().some((text) => matches(text, wanted)),
  see: (wanted) =>
    until(() => {
      if (!app.shows(wanted)) throw notFound(`text ${wanted}`);
    }),

  /** Android gives its Back to the top Modal, and only otherwise to BackHandler. */
  async pressBack() {
    const sheet = sheets().at(-1);
    if (sheet) sheet.props.onRequestClose();
    else DeviceEventEmitter.emit('hardwareBackPress');
    await app.settle();
  },

  /** Fails on anything logged, which a crash is too, and on a style that a phone cannot use. */
  audit(name) {
    expect({ [name]: [...logged.splice(0), ...styleFaults(top())] }).toEqual({ [name]: [] });
  },
};

/** Gives each test a new phone and an empty book, and audits what it leaves on screen. */
export function usingNewPhones() {
  beforeAll(async () => {
    // The app runs by itself here, as on a phone, and tests wait for what it shows.
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    console.error = console.warn = (...args) => logged.push(format(...args).slice(0, 600));
    jest.useFakeTimers({ now: NOW, advanceTimers: true, doNotFake: ALL_BUT_DATE.split(' ') });
    await startBook();
  });
  beforeEach(async () => {
    jest.setSystemTime(NOW);
    await deleteAllData();
    resetPhone();
    setAppState('active');
    hideToast();
  });
  afterEach(async () => {
    setAppState('active');
    await app.settle();
    try {
      app.audit('at the end');
    } finally {
      screen.unmount();
    }
  });
  afterAll(() => jest.useRealTimers());
}
