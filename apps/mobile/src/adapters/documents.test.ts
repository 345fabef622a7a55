import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { deviceDocuments } from './documents';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('a file shared twice can be picked again as last written, and leaves no copy behind', async () => {
  const documents = deviceDocuments();
  const file = { name: 'backup.json', mimeType: 'application/json' } as const;
  await documents.share({ ...file, text: '"an earlier, longer one"' });
  await documents.share({ ...file, text: '"Zoë"' });
  const [uri, options] = jest.mocked(shareAsync).mock.lastCall!;
  expect(options).toEqual({ mimeType: 'application/json', UTI: 'public.json' });

  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: false, assets: [{ ...file, uri, lastModified: 0 }] });
  const picked = await documents.pick();
  expect([picked?.bytes, await picked?.text()]).toEqual([6, '"Zoë"']);

  documents.removeCopies?.();
  expect(new File(uri).exists).toBe(false);
});

test('cancelling the picker gives no file', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await deviceDocuments().pick()).toBeNull();
});
