import sharp from 'sharp';
import { MAX_SCAN_PAGES } from '../../../constants/documents';
import { saveMedia } from '../../../services/files/media';
import {
  addPhotos,
  editPage,
  removePages,
  scanToResume,
  setScanStatus,
} from '../../../stores/scanActions';
import { scanSessions } from '../../../stores/scanSessions';

const size = { width: 30, height: 40 };
const pagesOf = (id) => scanSessions.find(id).pages;
let photo;

beforeAll(async () => {
  const blank = await sharp({ create: { ...size, channels: 3, background: '#fff' } })
    .jpeg()
    .toBuffer();
  photo = { ...size, uri: await saveMedia(blank, 'jpg') };
  await scanSessions.load();
});

afterEach(() => scanSessions.flush());

test('a photo with no edges is kept whole, and a new page takes the filter of the one before', async () => {
  expect(await addPhotos('a', [photo])).toBe(1);
  editPage('a', pagesOf('a')[0].id, { filter: 'grayscale' });
  await addPhotos('a', [photo]);
  expect(pagesOf('a')[1]).toMatchObject({
    filter: 'grayscale',
    corners: [
      [0, 0],
      [30, 0],
      [30, 40],
      [0, 40],
    ],
  });
});

test('a scan is resumed until it is exported, and again once it changes', async () => {
  await addPhotos('b', [photo]);
  await scanSessions.load();
  expect(scanToResume()).toBe('b');
  setScanStatus('b', 'exported');
  expect(scanToResume()).toBeUndefined();
  editPage('b', pagesOf('b')[0].id, { filter: 'grayscale' });
  expect(scanToResume()).toBe('b');
});

test('undo puts deleted pages back where they were', async () => {
  await addPhotos('c', [photo, photo, photo]);
  const before = pagesOf('c');
  const undo = removePages('c', [before[0].id, before[2].id]);
  expect(pagesOf('c')).toEqual([before[1]]);
  undo();
  expect(pagesOf('c')).toEqual(before);
});

test('too many pages are refused at once, by their limit', async () => {
  await expect(addPhotos('d', Array(MAX_SCAN_PAGES + 1).fill(photo))).rejects.toThrow(
    'at most 100 pages',
  );
  expect(scanSessions.find('d')).toBeUndefined();
});
