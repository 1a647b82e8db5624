import { once } from '../../utils/once';

export const loadSkia = once(async () => {
  const { skiaOn } = await import('./canvasKit');
  return skiaOn({ locateFile: (file) => `/generated/${file}` });
});
