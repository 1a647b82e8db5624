import sharp from 'sharp';
import { PAGE_THUMBNAIL_SIDE } from '../../../constants/documents';
import { pagesForPdf, recognizePages } from '../../../services/documents/pageFiles';
import { pagePreview } from '../../../services/documents/pagePreviews';
import { readBytes } from '../../../services/files/files';
import { saveMedia } from '../../../services/files/media';
import { turnClockwise, wholePhoto } from '../../../utils/documents/corners';
import { plainText } from '../../../utils/text/plainText';
import { printPage } from '../../support/printedPage';

const SIZE = { width: 320, height: 100 };
const statsOf = async (location) => sharp(await readBytes(location)).stats();
let page;

beforeAll(async () => {
  const faint = { text: 'Pencil notes', left: 30, top: 30, ink: '#DADADA' };
  const imageUri = await saveMedia(await printPage([faint], SIZE), 'png');
  page = { ...SIZE, imageUri, corners: wholePhoto(SIZE), filter: 'blackAndWhite' };
});

test('print that B&W drops is still read, and a page is read once until it is cropped anew', async () => {
  const [{ uri, blocks }] = await pagesForPdf([page], { withText: true });
  expect((await statsOf(uri)).channels[0].min).toBeGreaterThan(235);
  expect(plainText(blocks)).toBe('Pencil notes');
  expect((await recognizePages([{ ...page, filter: 'grayscale' }]))[0].blocks).toBe(blocks);
  const [turned] = await recognizePages([{ ...page, corners: turnClockwise(page.corners) }]);
  expect(turned).toMatchObject({ width: SIZE.height, height: SIZE.width });
});

test('a thumbnail that is no longer wanted is skipped, and does not hold up the next', async () => {
  const controller = new AbortController();
  const dropped = pagePreview(page, PAGE_THUMBNAIL_SIDE, { signal: controller.signal });
  const wanted = pagePreview(page, PAGE_THUMBNAIL_SIDE, {});
  controller.abort();
  await expect(dropped).rejects.toMatchObject({ code: 'cancelled' });
  const { width, height } = await sharp(await readBytes(await wanted)).metadata();
  expect([width, height]).toEqual([240, 75]);
});
