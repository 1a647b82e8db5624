import { TEMPLATE_LOOP } from '../../constants/templates';
import { canvasSchema } from '../canvas/canvasSchema';
import { COMPOSITIONS } from './compositions';
import { PALETTES } from './palettes';
import { recipeKit } from './recipeKit';

const layersOf = (recipe) =>
  COMPOSITIONS[recipe.composition].draw(recipeKit(recipe)).flat(Infinity);

export const recipeHasQr = (recipe) => layersOf(recipe).some((layer) => layer.type === 'qr');

/** The CanvasJSON of a built-in template. Only an animated one keeps its composition's motions. */
export function recipeCanvas(recipe) {
  const [width, height] = COMPOSITIONS[recipe.composition].size;
  const layers = layersOf(recipe);
  return canvasSchema.parse({
    width,
    height,
    background: PALETTES[recipe.palette].bg,
    layers: recipe.animated ? layers : layers.map(({ motion, ...still }) => still),
    ...(recipe.animated && TEMPLATE_LOOP),
  });
}
