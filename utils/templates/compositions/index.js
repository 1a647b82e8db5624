import * as celebrations from './celebrations';
import * as paperGoods from './paperGoods';
import * as posters from './posters';
import * as showcases from './showcases';
import * as smallCards from './smallCards';
import * as squares from './squares';
import * as tableCards from './tableCards';

/** Each is `{ size, draw(kit) }`, where `draw` lists layers from back to front; see `recipeKit`. */
export const COMPOSITIONS = {
  ...celebrations,
  ...paperGoods,
  ...posters,
  ...showcases,
  ...smallCards,
  ...squares,
  ...tableCards,
};
