import fc from 'fast-check';
import { ContactIndex } from '@/rules/clients/contact-matching';
import { likeness, nameParts } from '@/rules/clients/likeness';
import { readVCards } from '@/rules/clients/vcard';
import { setClientPhone } from '@/services/clients/client-service';
import { confirmPhones, proposePhones } from '@/services/clients/find-phones-service';
import { addSampleBook } from '@/services/policies/sample-service';
import { Cancelled } from '@/utils/errors';
import { allPolicies, dump, freshBook, TODAY } from '../support/book';
import { clientAt, holder, people, phoneOf, write } from './support';

const contactsOf = (...names) =>
  names.map((name, at) => ({ id: String(at + 1), name, phones: [`0${9000000001 + at}`] }));

function matchesOf(name, ...names) {
  const index = new ContactIndex();
  contactsOf(...names).forEach((contact) => index.add(contact));
  return index.matches(name);
}

test.each([
  ['RAMESH KULKARNI (LA)', 'Kulkarni Ramesh', 'same'],
  ['Smt. Asha Rao', 'Asha Rao LIC 🙂', 'same'],
  ['R.K. Sharma', 'Sharma ji RK', 'same'],
  ['रमेश कुमार', 'रमेश कुमार', 'same'],
  ['Ramesh Kumar Sharma', 'R K Sharma', 'alike'],
  ['Ramesh K Kulkarni SO-Mohan', 'Ramesh Kulkarni', 'alike'],
  ['Ramesh Kulkarni', 'Dr Ramesh Kulkarni Pune', 'alike'],
  ['Om Prakash Gupta', 'Om Gupta', 'alike'],
  ['Murugan', 'Murugan', 'alike'],
  ['Ramesh K Kulkarni', 'Ramesh S Kulkarni', 'none'],
  ['Ramesh Kulkarni', 'Rajesh Kulkarni', 'none'],
  ['Ramesh Kulkarni', 'Ramesh', 'none'],
  ['Ramesh Kulkarni', 'R K', 'none'],
  ['Om Prakash', 'Mohan Prakash', 'none'],
  ['Om Prakash', 'Prakash Mohan Oak', 'none'],
])('%s and the contact %s: %s', (name, contact, wanted) => {
  const [match] = matchesOf(name, contact);
  expect(match ? (match.isSameName ? 'same' : 'alike') : 'none').toBe(wanted);
});

test('the index misses no contact that is alike', () => {
  const anyName = fc
    .array(fc.constantFrom('Asha', 'Anil', 'Rao', 'Raj', 'A', 'R', 'K'), {
      minLength: 1,
      maxLength: 4,
    })
    .map((words) => words.join(' '));
  fc.assert(
    fc.property(anyName, anyName, (name, other) => {
      expect(matchesOf(name, other).length > 0).toBe(
        likeness(nameParts(name), nameParts(other)) > 0
      );
    }),
    { numRuns: 500 }
  );
});

test('contacts files are read as Android, iCloud and Google write them', () => {
  const text = [
    'BEGIN:VCARD\r\nVERSION:2.1\r\nFN;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:=E0=A4=B0=E0=\r\n=A4=AE\r\nTEL;CELL:90000-00001\r\nEND:VCARD',
    'BEGIN:VCARD\nVERSION:3.0\nN:Rao;Asha;K;;\nNICKNAME:x\nitem1.TEL;type=CELL:+91 90000 00002\nTEL:020 2345\nEND:VCARD',
    'begin:vcard\nFN:Das\\, Uma\n  Devi\nTEL;VALUE=uri:tel:+919000000003\nend:vcard',
  ].join('\r\n');
  expect(readVCards(text)).toMatchObject([
    { name: 'रम', phones: ['90000-00001'] },
    { name: 'Asha K Rao', phones: ['+91 90000 00002', '020 2345'] },
    { name: 'Das, Uma Devi', phones: ['+919000000003'] },
  ]);
});

test('nothing is saved until it is confirmed, and confirmed namesakes become one client', async () => {
  const book = await freshBook();
  await write(
    ...['Asha Rao', 'Vijay Das', 'Vijay Das', 'Uma K Nair', 'Imran Khan', 'Nobody Known'].map(
      (name, at) => holder(at + 1, name)
    ),
    holder(7, 'Zoya Gill', { phone: phoneOf(9) })
  );
  const before = dump(book);
  const { sure, unsure } = await proposePhones(
    contactsOf('Rao Asha', 'Vijay Das', 'Uma Nair', 'Imran Khan', 'Zoya Gill')
  );
  expect(sure.map(({ name }) => name)).toEqual(['Asha Rao', 'Imran Khan']);
  expect(unsure.map(({ name, rivals }) => [name, rivals])).toEqual([
    ['Uma K Nair', 0],
    ['Vijay Das', 1],
    ['Vijay Das', 1],
  ]);
  expect(dump(book)).toEqual(before);

  await setClientPhone(await clientAt(5), phoneOf(8));
  const ticks = [...sure, ...unsure.slice(1)].map(({ clientId, matches }) => [
    clientId,
    matches[0],
  ]);
  expect(await confirmPhones(new Map(ticks))).toBe(3);
  await write(holder(1, 'Asha Rao', { phone: phoneOf(7) }));
  expect(await people()).toContainEqual([2, 3]);
  expect((await allPolicies()).map(({ phone }) => phone)).toEqual(
    [1, 8, null, null, 2, 2, 9].map((place) => place && phoneOf(place))
  );
});

test('a number that a namesake already has is checked first, since saving it joins them', async () => {
  await freshBook();
  await write(holder(1, 'Asha Rao', { phone: phoneOf(1) }), holder(2, 'ASHA RAO'));
  expect(await proposePhones(contactsOf('Asha Rao'))).toMatchObject({
    sure: [],
    unsure: [{ name: 'ASHA RAO', rivals: 1 }],
  });
});

test('a sample is offered no number, and the search can be cancelled', async () => {
  await freshBook();
  await addSampleBook(TODAY);
  expect(await proposePhones(contactsOf('Asha Rao'))).toEqual({ sure: [], unsure: [] });
  await expect(
    proposePhones(contactsOf('Asha Rao'), { signal: AbortSignal.abort() })
  ).rejects.toThrow(Cancelled);
});
