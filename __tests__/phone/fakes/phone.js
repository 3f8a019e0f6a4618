// The state of the pretend phone. Tests set what it will answer, and read what it was asked.
const fresh = () => ({
  /** What the agent will say when asked for each permission, and what they have said. */
  allows: { notifications: true, contacts: true, camera: true, microphone: true },
  answered: {},
  isExpoGo: false,
  /** What the agent does in the SMS composer: 'send' or 'cancel'. */
  composer: 'send',
  hasSim: true,
  hasWhatsApp: true,
  closesShareSheet: false,
  closesPrintWindow: false,
  /** `{ name, content }`s for the file picker, and the address for the folder picker. */
  picks: [],
  folder: null,
  contacts: [],
  pickedContact: null,
  pickedMoment: null,
  speech: '',
  /** What another app has shared to this one. */
  incoming: [],
  secrets: new Map(),
  alerts: new Map(),
  hasChannel: false,
  hasCookies: false,
  clipboard: '',
  sms: [],
  links: [],
  sharedFiles: [],
  sharedTexts: [],
  printed: [],
  listened: [],
  webCommands: [],
  hasExited: false,
});

export const phone = fresh();
export const resetPhone = () => Object.assign(phone, fresh());

export function permission(name) {
  const granted = phone.answered[name];
  const status = granted === undefined ? 'undetermined' : granted ? 'granted' : 'denied';
  return { status, granted: granted === true, canAskAgain: granted !== false, expires: 'never' };
}

export async function askPermission(name) {
  phone.answered[name] ??= phone.allows[name];
  return permission(name);
}

export const codedError = (code) => Object.assign(new Error(code), { code });

export function emitter() {
  const listeners = new Set();
  return {
    addListener(name, listener) {
      const entry = { name, listener };
      listeners.add(entry);
      return { remove: () => listeners.delete(entry) };
    },
    emit(name, event) {
      for (const entry of [...listeners]) if (entry.name === name) entry.listener(event);
    },
  };
}
