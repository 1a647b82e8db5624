import { act, renderHook } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { usePickImages } from '../../hooks/usePickImages';
import * as files from '../../services/files/files';
import { tempFile } from '../../services/files/media';
import { importImage } from '../../services/images/importImage';
import { useOverlays } from '../../stores/overlays';
import { AppError } from '../../utils/AppError';

jest.mock('expo-image-picker', () => ({
  getMediaLibraryPermissionsAsync: async () => ({ status: 'granted' }),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

async function saveAsync() {
  const { location } = await tempFile('redrawn', Uint8Array.of(1));
  return { uri: await files.uriOf(location), width: 3, height: 4 };
}

beforeEach(() =>
  ImageManipulator.manipulate.mockReset().mockImplementation((uri) => ({
    async renderAsync() {
      if (uri.includes('broken')) throw new Error('Loading bitmap failed');
      return { saveAsync, release() {} };
    },
    release() {},
  })),
);

/** Picks files by name, and gives the pictures with the messages that were shown. */
async function pick(names, options) {
  const assets = names.map((fileName) => ({ uri: `file:///${fileName}`, fileName }));
  launchImageLibraryAsync.mockResolvedValue({ assets });
  const messages = [];
  const stop = useOverlays.subscribe(({ dialogs: [dialog] }) => {
    if (!dialog) return;
    messages.push(dialog.message);
    dialog.close(null);
  });
  const { result } = await renderHook(usePickImages);
  const images = await act(() => result.current({ multiple: true, ...options }));
  stop();
  return { images, messages };
}

test.each([
  [8000, 6000, 4000],
  [6144, 8160, 4080],
  [16320, 12240, 4080],
  [5712, 4284, 4096],
  [1000, 800, 4096],
])('a %i × %i photo is decoded within %i px', async (width, height, side) => {
  await importImage({ uri: 'file:///photo', width, height });
  expect(ImageManipulator.manipulate.mock.calls[0][1]).toEqual({ maxWidth: side, maxHeight: side });
});

test('files that are not pictures are named, and do not cost the others', async () => {
  const { images, messages } = await pick(['a.jpg', 'broken.jpg', 'b.jpg', 'broken too.jpg']);
  expect(images).toHaveLength(2);
  expect(messages).toEqual(["“broken.jpg” can't be opened as a picture. Nor can 1 other file."]);
});

test('too many pictures are refused before any is opened', async () => {
  const checkCount = (count) => {
    throw new AppError('too-many', `${count} are too many`);
  };
  expect(await pick(['a.jpg', 'b.jpg'], { checkCount })).toEqual({
    images: [],
    messages: ['2 are too many'],
  });
  expect(ImageManipulator.manipulate).not.toHaveBeenCalled();
});
