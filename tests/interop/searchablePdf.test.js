import { pagesForPdf } from '../../services/documents/pageFiles';
import { saveMedia } from '../../services/files/media';
import { imagesToPdf } from '../../services/pdf/imagesToPdf';
import { colorsOf, onDisk, textOf } from '../support/pdfFiles';
import { popplerPicture, popplerText, popplerWords } from '../support/pdfPrograms';
import { printPage } from '../support/printedPage';

const LINES = ['The harbour office opens', 'at seven every morning'];

const SLACK = 2;

const covers = ([left, top, right, bottom], x, y) =>
  Math.max(left - x, x - right, top - y, y - bottom) <= SLACK;

test.each([90, 180, 270])(
  'a scan turned by %i° stands upright, with its words in order over their ink',
  async (turn) => {
    const text = LINES.join('\n');
    const photo = await printPage([{ text, left: 30, top: 30 }], { width: 480, height: 240, turn });
    const [width, height] = turn === 180 ? [480, 240] : [240, 480];
    const corners = [
      [0, 0],
      [width, 0],
      [width, height],
      [0, height],
    ];
    const page = {
      imageUri: await saveMedia(photo, 'png'),
      width,
      height,
      corners,
      filter: 'original',
    };
    const path = await onDisk(imagesToPdf(await pagesForPdf([page], { withText: true })));

    expect(popplerText(path)).toEqual([LINES.join(' ')]);
    expect(await textOf(path, 1)).toBe(text);

    const words = popplerWords(path);
    expect(words[0][2]).toBeLessThan(words[1][0]);
    const picture = await colorsOf(popplerPicture(path, 1, 72));
    const inkedWords = new Set();
    for (let y = 0; y < picture.height; y += 1) {
      for (let x = 0; x < picture.width; x += 1) {
        if (picture.at(x, y)[0] > 100) continue;
        inkedWords.add(words.findIndex((box) => covers(box, x, y)));
      }
    }
    expect([...inkedWords].sort()).toEqual(words.map((_, index) => index));
  },
);
