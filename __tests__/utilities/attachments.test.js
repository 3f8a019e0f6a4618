import { attachmentFiles } from '@/device/attachment-files';
import { deletePolicy } from '@/services/policies/policy-service';
import {
  attachFile,
  deleteAttachment,
  listAttachments,
  readAttachment,
} from '@/services/utilities/attachment-service';
import { allPolicies, csvOf, fileOf, freshBook, importFile } from '../support/book';

const PDF = '%PDF-1.7 statement';
const bytesOf = (text) => Buffer.from(text, 'latin1');

let policyId, otherId;
beforeEach(async () => {
  await freshBook();
  await importFile(csvOf([{}, {}]));
  [policyId, otherId] = (await allPolicies()).map(({ id }) => id);
});

test.each([
  ['pdf', 'application/pdf', PDF],
  ['png', 'image/png', '\x89PNG\r\n\x1a\n'],
  ['jpg', 'image/jpeg', '\xff\xd8\xff\xe0'],
  ['webp', 'image/webp', 'RIFF\n\0\0\0WEBPVP8 '],
])(
  'a %s is known by its bytes and stored under a name of ours',
  async (extension, mimeType, text) => {
    await attachFile(policyId, 'Loan', fileOf(bytesOf(text), 'my result.txt'));
    const [attachment] = await listAttachments(policyId);
    expect(attachment).toMatchObject({
      type: 'Loan',
      mimeType,
      fileName: `${attachment.id}.${extension}`,
    });
    expect(Buffer.from((await readAttachment(attachment)).bytes)).toEqual(bytesOf(text));
    expect(await listAttachments(otherId)).toEqual([]);
  }
);

test.each(['', '<html>%PDF-</html>', '<svg xmlns="http://www.w3.org/2000/svg"/>'])(
  'refuses %j, whatever it is called',
  async (text) => {
    await expect(attachFile(policyId, 'Status', fileOf(text, 'a.pdf'))).rejects.toThrow(
      /^Only a PDF/
    );
    expect(attachmentFiles.files.size).toBe(0);
  }
);

test('refuses a file past the limit without reading it', async () => {
  const file = { ...fileOf(PDF), size: 10 * 2 ** 20 + 1, read: jest.fn() };
  await expect(attachFile(policyId, 'Status', file)).rejects.toThrow(/larger than 10 MB/);
  expect(file.read).not.toHaveBeenCalled();
});

test('a file that cannot be written leaves no row', async () => {
  jest.spyOn(attachmentFiles, 'write').mockRejectedValueOnce(new Error('No space left'));
  await expect(attachFile(policyId, 'Status', fileOf(PDF))).rejects.toThrow('No space left');
  expect(await listAttachments(policyId)).toEqual([]);
});

test('a file goes when it or its policy is deleted', async () => {
  for (const job of ['Statement', 'Revival']) await attachFile(policyId, job, fileOf(PDF));
  const [newer, older] = await listAttachments(policyId);
  expect(newer.type).toBe('Revival');

  await deleteAttachment(newer.id);
  expect([...attachmentFiles.files.keys()]).toEqual([older.fileName]);
  await expect(readAttachment(newer)).rejects.toThrow(/missing or damaged/);

  await deletePolicy(policyId);
  expect(attachmentFiles.files.size).toBe(0);
});
