import { loadStickerIndex } from '../../../services/stickers/stickers';

export default async () =>
  (await loadStickerIndex()).stickers.map(({ id, category, tags }) => ({ id, category, tags }));
