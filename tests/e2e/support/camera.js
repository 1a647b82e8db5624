const { renameSync, writeFileSync } = require('node:fs');
const sharp = require('sharp');

const [WIDTH, HEIGHT] = [720, 1280];
const DESK = '#B9B4AC';

/** Writes a one-frame Y4M video, in grey, of a picture (path or bytes) lying on a desk, or of the bare desk. */
async function writeCameraFrame(file, picture, { width = 440 } = {}) {
  const desk = sharp({ create: { width: WIDTH, height: HEIGHT, channels: 3, background: DESK } });
  const input =
    picture && (await sharp(picture).resize(width, HEIGHT, { fit: 'inside' }).png().toBuffer());
  const scene = await desk
    .composite(input ? [{ input }] : [])
    .png()
    .toBuffer();
  const luma = await sharp(scene).removeAlpha().greyscale().raw().toBuffer();
  const header = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F5:1 Ip A1:1 C420jpeg\nFRAME\n`);
  // A camera that is still open keeps reading the old file.
  writeFileSync(`${file}.new`, Buffer.concat([header, luma, Buffer.alloc(luma.length / 2, 128)]));
  renameSync(`${file}.new`, file);
}

module.exports = { writeCameraFrame };
