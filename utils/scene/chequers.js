import { CHEQUER_COLORS } from '../../constants/export';
import { backgroundNode, pathNode, rectPath } from './nodes';

const CHEQUERS_ACROSS = 20;

/** The nodes that go behind a scene in a preview, to show where it is transparent. */
export function chequers({ width, height }) {
  const side = Math.max(width, height) / CHEQUERS_ACROSS;
  let d = '';
  for (let row = 0; row * side < height; row += 1) {
    for (let column = row % 2; column * side < width; column += 2) {
      d += rectPath(column * side, row * side, side, side);
    }
  }
  const [light, dark] = CHEQUER_COLORS;
  return [backgroundNode(width, height, light), pathNode(d, { fill: dark })];
}
