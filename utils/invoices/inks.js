import { colord } from 'colord';
import { WHITE, contrastOf, inkOn, toHex } from '../colors/colors';

const TEXT_CONTRAST = 5;
const WASH_STRENGTH = 0.07;

/** An invoice's colours. Any accent will do: as text it is darkened until it reads on paper. */
export function inksFor(accent) {
  let readable = colord(accent);
  while (contrastOf(readable, WHITE) < TEXT_CONTRAST) readable = readable.darken(0.03);
  const washed = (channel) => 255 - (255 - channel) * WASH_STRENGTH;
  const { r, g, b } = readable.toRgb();
  return {
    text: '#16181D',
    muted: '#5B616E',
    rule: '#D5D8DE',
    accent,
    onAccent: inkOn(accent),
    accentText: toHex(readable),
    wash: toHex({ r: washed(r), g: washed(g), b: washed(b) }),
  };
}
