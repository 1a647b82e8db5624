import { checkpoint } from '../tasks';
import { createColorSampler } from './gifColors';
import { gifPalette } from './gifPalette';
import { createGifWriter } from './gifWriter';
import { pixelSize } from './pixelGrid';

const SAMPLE_FRAMES = 12;
const SAMPLE_SIZE = 256;
const PALETTE_SHARE = 0.1;

async function choosePalette({ frames, width, height, pixelsAt }, task) {
  const sampler = createColorSampler();
  const count = Math.min(frames, SAMPLE_FRAMES);
  const size = pixelSize({ width, height }, SAMPLE_SIZE);
  for (let sample = 0; sample < count; sample += 1) {
    await checkpoint(task, (PALETTE_SHARE * sample) / count, 'Choosing colours');
    sampler.add(await pixelsAt(Math.floor((sample * frames) / count), size));
  }
  return gifPalette(sampler);
}

/**
 * `animation` is `{ frames, frameDelay, width, height, pixelsAt }`, where
 * `pixelsAt(frame, { width, height })` gives opaque RGBA pixels. Two frames are held at a time.
 */
export async function encodeGif(animation, task) {
  const { frames, frameDelay, width, height, pixelsAt } = animation;
  const palette = await choosePalette(animation, task);
  const writer = createGifWriter({ width, height, palette, frameDelay });
  for (let frame = 0; frame < frames; frame += 1) {
    const share = PALETTE_SHARE + ((1 - PALETTE_SHARE) * frame) / frames;
    await checkpoint(task, share, `Frame ${frame + 1} of ${frames}`);
    writer.addFrame(await pixelsAt(frame, { width, height }));
  }
  return writer.finish();
}
