import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import * as MediaLibrary from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import * as files from '../../services/files/files';
import { saveMedia, tempFile } from '../../services/files/media';
import { importImage } from '../../services/images/importImage';
import { chooseImages } from '../../services/images/pickImages';
import { saveToFiles, saveToPhotos, shareFile } from '../../services/sharing/sharing';
import { storage } from '../../services/storage/storage';
import { useOverlays } from '../../stores/overlays';
import { withPhotoAccess } from '../../stores/photoAccess';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-picker', () => ({
  getMediaLibraryPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(async () => ({
    canceled: false,
    assets: [{ uri: 'file:///a.jpg' }],
  })),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const BYTES = Uint8Array.of(1, 2, 3, 4, 5);
const DENIED = { status: 'denied', granted: false };

const nextDialog = () =>
  new Promise((resolve) => {
    const stop = useOverlays.subscribe(({ dialogs }) => {
      stop();
      resolve(dialogs[0]);
    });
  });

afterEach(() => jest.clearAllMocks());

test('records live in the documents folder and can be replaced, listed and removed', async () => {
  await storage.put('things', { name: 'first' });
  await storage.put('things', { name: 'Чай' });
  expect(await new File(Paths.document, 'records', 'things.json').json()).toEqual({ name: 'Чай' });
  expect(await storage.list()).toEqual(['things']);
  await storage.remove('things');
  expect(await storage.get('things')).toBeUndefined();
});

test('a stored path holds nothing of the sandbox root, so it loads after the root moves', async () => {
  const path = await saveMedia(BYTES, 'png');
  const movedRoot = new Directory(Paths.cache, 'moved');
  new Directory(movedRoot, 'media').create({ intermediates: true });
  await new File(Paths.document, path).move(new File(movedRoot, path));
  const root = jest.spyOn(Paths, 'document', 'get').mockReturnValue(movedRoot);
  expect(await files.readBytes(path)).toEqual(BYTES);
  root.mockRestore();
});

test('a file is appended to and read in ranges', async () => {
  await files.append('temp/long', BYTES);
  await files.append('temp/long', BYTES);
  expect([...(await files.readRange('temp/long', 8, 100))]).toEqual([4, 5]);
});

test('a shared file has its own name, whatever characters that holds', async () => {
  await shareFile({ name: '50% #1.pdf', location: await saveMedia(BYTES, 'pdf') });
  const [uri, options] = shareAsync.mock.calls[0];
  expect(uri).toMatch(/^file:.*cache.*\/50%25%20%231\.pdf$/);
  expect(options.mimeType).toBe('application/pdf');
  expect(await new File(uri).bytes()).toEqual(BYTES);
});

test('saving to a folder replaces nothing, and backing out is no error', async () => {
  const folder = new Directory(Paths.cache, 'chosen');
  folder.create();
  const pick = jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(folder);
  const file = await tempFile('code.png', BYTES);
  expect(await saveToFiles([file, file])).toBe(true);
  expect(await new File(folder, 'code (2).png').bytes()).toEqual(BYTES);
  expect(await new File(folder, 'code.png').bytes()).toEqual(BYTES);
  for (const code of ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED']) {
    pick.mockRejectedValueOnce({ code });
    expect(await saveToFiles([file])).toBe(false);
  }
});

test('saving to Photos asks only to add, and a refusal offers a retry', async () => {
  MediaLibrary.requestPermissionsAsync
    .mockResolvedValueOnce(DENIED)
    .mockResolvedValue({ granted: true });
  const file = await tempFile('code.png', BYTES);
  const saving = withPhotoAccess(() => saveToPhotos([file]));
  const dialog = await nextDialog();
  expect(dialog.title).toBe('Photo access is off');
  expect(MediaLibrary.Asset.create).not.toHaveBeenCalled();
  dialog.close('retry');
  await saving;
  expect(MediaLibrary.requestPermissionsAsync).toHaveBeenCalledWith(true, []);
  expect(MediaLibrary.Asset.create).toHaveBeenCalledWith(expect.stringMatching(/code\.png$/));
});

test('picking is refused when photo access is denied, and works when it is limited or never asked', async () => {
  ImagePicker.getMediaLibraryPermissionsAsync.mockResolvedValueOnce(DENIED);
  ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValueOnce(DENIED);
  await expect(chooseImages({})).rejects.toMatchObject({ code: 'photos-denied' });
  for (const access of [
    { status: 'granted', accessPrivileges: 'limited' },
    { status: 'undetermined' },
  ]) {
    ImagePicker.getMediaLibraryPermissionsAsync.mockResolvedValueOnce(access);
    expect(await chooseImages({})).toHaveLength(1);
  }
  expect(ImagePicker.requestMediaLibraryPermissionsAsync).toHaveBeenCalledTimes(1);
});

test.each([
  ['image/heic', 'jpeg', /^media\/.+\.jpg$/],
  ['image/webp', 'png', /^media\/.+\.png$/],
])(
  'an imported %s is decoded within the size limit and kept as %s',
  async (mimeType, format, path) => {
    const { location } = await tempFile('redrawn', BYTES);
    const image = {
      saveAsync: jest.fn(async () => ({ uri: await files.uriOf(location), width: 3, height: 4 })),
      release: jest.fn(),
    };
    ImageManipulator.manipulate.mockReturnValue({
      renderAsync: async () => image,
      release: jest.fn(),
    });
    const imported = await importImage({ uri: 'file:///picked', mimeType });
    expect(ImageManipulator.manipulate).toHaveBeenCalledWith('file:///picked', {
      maxWidth: 4096,
      maxHeight: 4096,
    });
    expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format }));
    expect(imported).toEqual({ uri: expect.stringMatching(path), width: 3, height: 4 });
    expect(await files.readBytes(imported.uri)).toEqual(BYTES);
    expect(image.release).toHaveBeenCalled();
  },
);
