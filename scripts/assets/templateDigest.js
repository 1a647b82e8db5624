import { createHash } from 'node:crypto';
import { recipeCanvas } from '../../utils/templates/recipeCanvas';

const rounded = (_key, value) => (typeof value === 'number' ? Math.round(value * 100) : value);

/** Changes whenever a recipe, or its composition, palette or voice, changes the template's canvas. */
export const templateDigest = (recipe) =>
  createHash('sha1')
    .update(JSON.stringify(recipeCanvas(recipe), rounded))
    .digest('hex')
    .slice(0, 8);
