// Expo's native modules, as their Kotlin and Swift answer. Each library's own JavaScript runs on top.
// The file system is the in-memory one that expo-file-system ships.
import { Directory, File, Paths } from 'expo-file-system';
import { askPermission, codedError, emitter, phone } from './phone';
import { isAndroid } from './system';

let made = 0;

export function cacheFile(folder, content, name = `${++made}`) {
  const file = new File(Paths.cache, folder, name);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file.uri;
}

const ExpoSMS = {
  isAvailableAsync: async () => phone.hasSim,
  async sendSMSAsync([to], body) {
    const isSent = phone.composer === 'send';
    if (isSent) phone.sms.push({ to, body });
    return { result: isAndroid ? 'unknown' : isSent ? 'sent' : 'cancelled' };
  },
};

const ExpoSharing = {
  /** It resolves with nothing, whether the sheet sent the file or was closed. */
  async shareAsync(uri, { mimeType }) {
    const file = new File(uri);
    const shared = { name: file.name, mimeType, bytes: file.bytesSync() };
    if (!phone.closesShareSheet) phone.sharedFiles.push(shared);
  },
  getSharedPayloads() {
    if (phone.isExpoGo && !isAndroid) throw codedError('ERR_FAILED_TO_RESOLVE_APP_GROUP_ID');
    const scheme = isAndroid ? 'content://media/' : 'file:///group/';
    return phone.incoming.map(({ name, link }) => ({ value: link ?? scheme + name }));
  },
  getResolvedSharedPayloadsAsync: async () =>
    phone.incoming.map(({ name, content, link }) => {
      if (link) phone.links.push(link);
      // Android gives the address of its copy even when copying failed.
      const contentUri = content ? cacheFile('expo-sharing', content) : `${Paths.cache.uri}none`;
      return { contentUri, originalName: name, mimeType: 'application/octet-stream' };
    }),
  clearSharedPayloads() {
    phone.incoming = [];
    const copies = new Directory(Paths.cache, 'expo-sharing');
    if (copies.exists) copies.delete();
  },
};

const ExpoPrint = {
  async print(options) {
    if (!phone.closesPrintWindow) phone.printed.push(options);
    else if (!isAndroid) throw codedError('ERR_PRINT_INCOMPLETE');
  },
  async printToFileAsync(options) {
    phone.printed.push(options);
    return { uri: cacheFile('Print', '%PDF-1.7'), numberOfPages: 1 };
  },
};

const ExpoDocumentPicker = {
  async getDocumentAsync({ multiple }) {
    const assets = phone.picks
      .splice(0)
      .slice(0, multiple ? Infinity : 1)
      .map(({ name, content }) => ({ name, uri: cacheFile('DocumentPicker', content) }));
    return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
  },
};

const ExpoSecureStore = {
  getValueWithKeyAsync: async (key) => phone.secrets.get(key) ?? null,
  setValueWithKeyAsync: async (value, key) => void phone.secrets.set(key, value),
  deleteValueWithKeyAsync: async (key) => void phone.secrets.delete(key),
};

const speechEvents = emitter();
const ExpoSpeechRecognition = {
  supportsOnDeviceRecognition: () => true,
  getSupportedLocales: async () => ({ installedLocales: ['hi-IN', 'en-IN'] }),
  requestMicrophonePermissionsAsync: () => askPermission('microphone'),
  addListener: speechEvents.addListener,
  start(options) {
    phone.listened.push(options);
    speechEvents.emit('result', { isFinal: true, results: [{ transcript: phone.speech }] });
    speechEvents.emit('end');
  },
  abort: () => speechEvents.emit('error', { error: 'aborted' }),
};

export function installNativeModules() {
  const { modules } = globalThis.expo;
  Object.assign(modules, { ExpoSMS, ExpoSharing, ExpoPrint, ExpoDocumentPicker, ExpoSecureStore });
  Object.defineProperty(modules, 'ExpoSpeechRecognition', {
    get: () => (phone.isExpoGo ? undefined : ExpoSpeechRecognition),
  });
  Directory.pickDirectoryAsync = async () => {
    if (phone.folder) return new Directory(phone.folder);
    throw codedError(isAndroid ? 'ERR_PICKER_CANCELLED' : 'ERR_FILE_PICKING_CANCELLED');
  };
}
