import { DEFAULT_FONT } from '../../constants/fonts';
import { once } from '../../utils/once';
import { readAsset } from '../assets/readAsset';
import { FONT_FILES } from './fontFiles';

const loaders = new Map();

/**
 * A bundled font as `{ id, name, font, bytes }`, where `font` is fontkit's and `name` tells the
 * weights apart. It is read on first use, and every caller gets the same object.
 */
export function loadFace(fontId, bold = false) {
  const id = FONT_FILES[fontId] ? fontId : DEFAULT_FONT;
  const weight = bold && FONT_FILES[id].bold ? 'bold' : 'regular';
  const name = `${id}-${weight}`;
  if (!loaders.has(name)) {
    const load = async () => {
      const [fontkit, bytes] = await Promise.all([
        import('fontkit'),
        readAsset(FONT_FILES[id][weight]),
      ]);
      return { id, name, font: fontkit.create(bytes), bytes };
    };
    loaders.set(name, once(load));
  }
  return loaders.get(name)();
}
