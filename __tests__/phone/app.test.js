// One file, because loading the app takes longer than most of these tests.
import { usingNewPhones } from './support/app';

usingNewPhones();

describe('screens', () => void require('./flows/screens'));
describe('messages', () => void require('./flows/messages'));
describe('files', () => void require('./flows/files'));
describe('inputs', () => void require('./flows/inputs'));
describe('portal', () => void require('./flows/portal'));
describe('system', () => void require('./flows/system'));
describe('backup', () => void require('./flows/backup'));
