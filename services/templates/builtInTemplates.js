import recipes from '../../assets/templates/manifest.json';
import { THUMBNAILS } from '../../assets/templates/thumbnails';
import { recipeCanvas, recipeHasQr } from '../../utils/templates/recipeCanvas';
import { mixCategories } from '../../utils/templates/templateList';

export const entries = mixCategories(recipes).map((recipe) => ({
  id: recipe.id,
  name: recipe.name,
  category: recipe.category,
  animated: recipe.animated,
  builtIn: true,
  hasQr: recipeHasQr(recipe),
  words: recipe.words,
  thumbnail: THUMBNAILS[recipe.id],
}));

export const canvasOf = (id) => recipeCanvas(recipes.find((recipe) => recipe.id === id));
