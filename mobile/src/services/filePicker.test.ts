import { File } from 'expo-file-system';
import { pickFile, textAsUpload } from './filePicker';

const picks = (uri) =>
  jest
    .spyOn(File, 'pickFileAsync')
    .mockResolvedValueOnce({ result: uri && new File(uri), canceled: !uri });

it('gives the chosen file as FormData takes it', async () => {
  picks('file:///inbox/monday.csv');

  expect(await pickFile()).toEqual({
    name: 'monday.csv',
    file: {
      uri: 'file:///inbox/monday.csv',
      name: 'monday.csv',
      type: expect.stringContaining('/'),
    },
  });
});

it('gives a name and a type to a document that Android knows only by number', async () => {
  picks('content://downloads/document/1042');

  expect(await pickFile()).toMatchObject({
    name: 'Chosen file',
    file: { type: 'application/octet-stream' },
  });
});

it('gives nothing when the picker is closed', async () => {
  picks(null);

  expect(await pickFile()).toBeNull();
});

it('turns the latest pasted text into a file', async () => {
  textAsUpload('an earlier and longer paste');
  const { uri } = textAsUpload('León\tABC-123');

  expect(await new File(uri).text()).toBe('León\tABC-123');
});
