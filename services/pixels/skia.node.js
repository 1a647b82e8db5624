import { once } from '../../utils/once';

export const loadSkia = once(async () => (await import('./canvasKit')).skiaOn());
