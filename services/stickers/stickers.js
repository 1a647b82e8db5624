import { DEFAULT_ICON_COLOR } from '../../constants/stickers';
import { STICKER_FILES } from '../../generated/stickers/files';
import { AppError } from '../../utils/AppError';
import { once } from '../../utils/once';
import { indexStickers } from '../../utils/stickers/stickerIndex';
import { readAsset } from '../assets/readAsset';

const readers = Object.fromEntries(
  Object.entries(STICKER_FILES).map(([name, file]) => [
    name,
    once(async () => JSON.parse(new TextDecoder().decode(await readAsset(file)))),
  ]),
);

/** Resolves to `{ categories, stickers, byId }`; see `indexStickers`. No drawing is read. */
export const loadStickerIndex = once(async () => indexStickers(await readers.manifest()));

/** A sticker's drawing, from its category's pack. Only icons take the `color`. */
export async function stickerScene(id, { color } = {}) {
  const { byId, categories } = await loadStickerIndex();
  const sticker = byId.get(id);
  if (!sticker) throw new AppError('unknown-sticker', `This version has no sticker called "${id}"`);
  const { size } = categories.find((category) => category.id === sticker.category);
  const nodes = (await readers[sticker.category]())[id];
  const fill = color ?? DEFAULT_ICON_COLOR;
  return {
    width: size,
    height: size,
    nodes: sticker.recolorable ? nodes.map((node) => ({ ...node, fill })) : nodes,
  };
}
