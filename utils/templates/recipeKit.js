import { PALETTES } from './palettes';
import { boxAt, layer, rounded } from './parts';
import { VOICES } from './voices';

/** Ties the last two words together, so that a wrapped sentence never ends on one alone. */
const withoutWidow = (sentence) => sentence.replace(/ (\S+)$/, '\u00a0$1');

function textParts([kicker, title, note, action], voice, c) {
  const { capitals, scale = 1, lift = 0, ...titleFont } = voice.title;
  const text = (words, box, size, color, options) =>
    layer('text', box, { ...voice.body, text: words, size, color, lineHeight: 1.35, ...options });
  const label = (words, box, size, color, options) =>
    text(words, box, size, color, { ...voice.label, bold: true, lineHeight: 1.2, ...options });
  const heading = (words, [x, y, w, h], size, color, options) =>
    text(capitals ? words.toUpperCase() : words, [x, y - lift * size, w, h], size * scale, color, {
      bold: false,
      ...titleFont,
      ...options,
    });

  return {
    text,
    label,
    lines: note.split('\n'),
    kicker: (box, color = c.accent, options) =>
      label(kicker.toUpperCase(), box, box[3] * 0.7, color, { letterSpacing: 0.16, ...options }),
    title: (box, size, color = c.ink, options) => heading(title, box, size, color, options),
    note: (box, size, color = c.ink, options) =>
      text(withoutWidow(note), box, size, color, options),
    action: (box, color = c.ink, options) => label(action, box, box[3] * 0.72, color, options),
    button: (
      [x, y, w, h],
      fill = c.accent,
      color = c.onAccent,
      { radius = h, ...options } = {},
    ) => [
      rounded([x, y, w, h], radius, fill, { locked: false, ...options }),
      label(action, [x + h * 0.35, y + h * 0.24, w - h * 0.7, h * 0.52], h * 0.4, color),
    ],
  };
}

/** A recipe's words, colours, stickers and code, as functions that a composition places. */
export function recipeKit({ palette, voice, words, stickers }) {
  const c = PALETTES[palette];
  const style = { ...VOICES[voice].code, fg: c.deep, bg: c.paper };
  const code = (spot) => layer('qr', boxAt(spot), { style });

  function art(index, spot, { color = c.accent, ...options } = {}) {
    const stickerId = stickers[index % stickers.length];
    const tint = stickerId.startsWith('icon-') ? { color } : {};
    return layer('sticker', boxAt(spot), { stickerId, ...tint, ...options });
  }

  /** The code on a card, set in just far enough to clear the card's corners and edge. */
  function card([x, y, size], { radius = 40, ...options } = {}) {
    const inset = Math.ceil(radius * 0.3) + (options.stroke?.width ?? 0) + 2;
    return [rounded(boxAt([x, y, size]), radius, c.paper, options), code([x, y, size - inset * 2])];
  }

  return { c, code, card, art, ...textParts(words, VOICES[voice], c) };
}
