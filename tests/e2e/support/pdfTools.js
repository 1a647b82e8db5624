import sharp from 'sharp';
import * as programs from '../../support/pdfPrograms';

export const pdf = async (name, bytes) => ({
  name,
  mimeType: 'application/pdf',
  buffer: Buffer.from(await bytes),
});

/** Saves the PDF on screen, and gives its path once qpdf has found it sound. */
export async function savedPdf(app, button = 'Save to files') {
  const { path } = await app.download(button);
  programs.qpdfCheck(path);
  return path;
}

/** Drags through points given as shares of a picture's width and height. */
export async function drag(page, label, points) {
  const area = page.getByRole('img', { name: label }).filter({ visible: true });
  await area.hover();
  const { x, y, width, height } = await area.boundingBox();
  for (const [index, [across, down]] of points.entries()) {
    await page.mouse.move(x + across * width, y + down * height, { steps: index === 0 ? 1 : 5 });
    if (index === 0) await page.mouse.down();
  }
  await page.mouse.up();
}

export const scribble = (page) =>
  drag(page, 'Draw pad', [
    [0.15, 0.7],
    [0.3, 0.3],
    [0.45, 0.7],
    [0.6, 0.4],
    [0.85, 0.6],
  ]);

/** The box around a picture's pixels that pass `isInk`, in shares of the picture. */
export async function inkBox(picture, isInk) {
  const { data, info } = await sharp(picture)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const box = { left: 1, top: 1, right: 0, bottom: 0 };
  for (let at = 0; at < data.length; at += 4) {
    if (!isInk(...data.subarray(at, at + 4))) continue;
    const [x, y] = [
      ((at / 4) % info.width) / info.width,
      Math.floor(at / 4 / info.width) / info.height,
    ];
    Object.assign(box, {
      left: Math.min(box.left, x),
      top: Math.min(box.top, y),
      right: Math.max(box.right, x),
      bottom: y,
    });
  }
  return box;
}

export const isBlue = (red, green, blue, alpha) =>
  alpha > 200 && blue > 180 && red < 80 && green < 110;
