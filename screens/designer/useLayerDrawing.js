import { useCallback } from 'react';
import { useLoaded } from '../../hooks/useLoaded';
import { layerNodes } from '../../services/design/layerNodes';
import { withSmallPhoto } from '../../services/design/smallPhotos';
import { pathNode, rectPath } from '../../utils/scene/nodes';

/** Stands in for a layer that cannot be drawn, so that it can be found and mended or deleted. */
const crossedBox = (w, h) => [
  pathNode(`${rectPath(0, 0, w, h)}M0 0L${w} ${h}M${w} 0L0 ${h}`, {
    stroke: { color: '#D92D20', width: Math.min(w, h) / 30 },
  }),
];

// So that a layer whose view is mounted anew does not blink.
const lastDrawn = new WeakMap();

/** A layer's `{ w, h, bleed, nodes }`. The last one stays until the next is ready. */
export function useLayerDrawing({ type, w, h, props }) {
  const draw = useCallback(async () => {
    const nodes = await withSmallPhoto({ type, w, h, props })
      .then(layerNodes)
      .catch(() => crossedBox(w, h));
    // Swashes and accents reach a little past their line.
    const bleed = type === 'text' ? Math.min(props.size, h) / 2 : 0;
    lastDrawn.set(props, { w, h, bleed, nodes });
    return lastDrawn.get(props);
  }, [type, w, h, props]);
  return useLoaded(draw).value ?? lastDrawn.get(props);
}
