import fc from 'fast-check';
import { cleanName, payerOf, stripMarks } from '@/rules/messages/names';
import { TODAY } from '../support/book';

test.each([
  ['ANITA SUBRAMANIAN(LA)', 'Anita Subramanian'],
  ['MEENA NAIR-LA', 'Meena Nair'],
  ['MEENA NAIR - L.A.', 'Meena Nair'],
  ['MEENA NAIR LA', 'Meena Nair'],
  ['MEENA NAIR (L/A)', 'Meena Nair'],
  ['MEENA NAIR (LA', 'Meena Nair'],
  ['(PR) MEENA NAIR', 'Meena Nair'],
  ['Meena Nair [Proposer]', 'Meena Nair'],
  ['NANDINI IYER SO-AARTI', 'Nandini Iyer'],
  ['NANDINI IYER SO-', 'Nandini Iyer'],
  ['RAVI DAS S/O. MOHAN DAS', 'Ravi Das'],
  ['RAVI DAS (S/o Mohan)', 'Ravi Das'],
  ['RAVI DAS SO MOHAN DAS', 'Ravi Das'],
  ['GITA DAS, W/O RAVI', 'Gita Das'],
  ['GITA DAS DO-MOHAN(LA)', 'Gita Das'],
  ['AARAV DAS(LA) RAVI DAS(PR)', 'Aarav Das'],
  ["MARY D'SOUZA", "Mary D'Souza"],
  ['mary d’souza', 'Mary D’Souza'],
  ['K.S.RAO', 'K.S.Rao'],
  ['RK SHARMA', 'RK Sharma'],
  ['KVS OM PRAKASH', 'KVS Om Prakash'],
  ['MR. P R LAL', 'Mr. P R Lal'],
  ['DR RAMESH L A', 'Dr Ramesh L A'],
  ['ANNE-LAURE SO', 'Anne-Laure So'],
  ['JOSÉ NÚÑEZ', 'José Núñez'],
  ['Maria do Carmo', 'Maria do Carmo'],
  ['Ramesh KULKARNI', 'Ramesh Kulkarni'],
  ['Ian McDonald', 'Ian McDonald'],
  ['Johnson of Kochi', 'Johnson of Kochi'],
  ['रमेश कुमार (LA)', 'रमेश कुमार'],
  ['முருகன் செல்வம் S/O ராமன்', 'முருகன் செல்வம்'],
])('%s is greeted as %s', (written, clean) => expect(cleanName(written)).toBe(clean));

test('any name survives any mark, and cleaning only changes its case', () => {
  const word = fc.constantFrom('LATA', 'PRAKASH', 'SONAL', 'DOLLY', 'K', 'P.R.', "D'SA", 'सोनल');
  const name = fc.array(word, { minLength: 1, maxLength: 4 }).map((words) => words.join(' '));
  const mark = fc.constantFrom('', '(LA)', ' (PR)', '-LA', ' SO-RAM', ' D/O RAM LAL', ' (minor)');
  fc.assert(
    fc.property(name, mark, (own, suffix) => {
      expect(stripMarks(own + suffix)).toBe(own);
      expect(cleanName(own + suffix).toUpperCase()).toBe(own);
    })
  );
});

const [CHILD, ADULT] = [20090107, 20090106];

test.each([
  ['AARAV DAS(LA) RAVI DAS(PR)', null, null, 'Ravi Das'],
  ['RAVI DAS (PR) / AARAV DAS (LA)', null, null, 'Ravi Das'],
  ['AARAV DAS(LA) RAVI DAS', null, null, 'Ravi Das'],
  ['AARAV DAS', ADULT, { 'Name of Proposer': 'GITA DAS' }, 'Gita Das'],
  ['AARAV DAS', ADULT, { 'Premium Payer': 'Self', 'Proposer DOB': 'x' }, 'Aarav Das'],
  ['AARAV DAS', ADULT, { Nominee: 'Gita Das', "Father's Name": 'Ravi Das' }, 'Aarav Das'],
  ['AARAV DAS', CHILD, { Nominee: 'Gita Das', "Father's Name": 'Ravi Das' }, 'Ravi Das'],
  ['AARAV DAS SO-RAVI', CHILD, null, 'Ravi'],
  ['AARAV DAS(LA) SO-RAVI', null, null, 'Ravi'],
  ['AARAV DAS SO-RAVI', null, null, 'Aarav Das'],
  ['AARAV DAS(LA) SO-RAVI', ADULT, null, 'Aarav Das'],
  ['AARAV DAS(LA)', null, null, 'Aarav Das'],
  ['AARAV DAS', CHILD, null, null],
  ['AARAV DAS (MINOR)', null, null, null],
  ['AARAV DAS (MINOR)', ADULT, null, 'Aarav Das'],
])('the payer of %s, born %s, with %j, is %s', (holderName, dob, details, name) => {
  expect(payerOf({ holderName, dob, details }, TODAY)).toEqual({ assured: 'Aarav Das', name });
});
