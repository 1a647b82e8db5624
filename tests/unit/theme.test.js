import { colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';
import { PALETTES, tint } from '../../constants/colors';

extend([a11y]);

const TONES = [
  'text',
  'muted',
  'accent',
  'success',
  'danger',
  'warning',
  'purple',
  'indigo',
  'pink',
  'teal',
];

function over(top, ground) {
  const [{ a, ...upper }, lower] = [colord(top).toRgb(), colord(ground).toRgb()];
  return Object.fromEntries(
    Object.entries(upper).map(([channel, value]) => [
      channel,
      value * a + lower[channel] * (1 - a),
    ]),
  );
}

describe.each(Object.entries(PALETTES))('the %s theme', (_name, colors) => {
  test.each(TONES)('%s text reaches 4.5:1 on every ground and on its own tint', (tone) => {
    const tints = [colors.page, colors.card].map((ground) => over(tint(colors[tone]), ground));
    for (const ground of [colors.page, colors.card, colors.field, ...tints]) {
      expect(colord(colors[tone]).contrast(ground)).toBeGreaterThanOrEqual(4.5);
    }
  });

  test.each(['text', 'muted', 'accent', 'danger'])(
    '%s text reads on a toast or floating bar',
    (tone) => {
      for (const ground of [colors.raised, over(tint(colors[tone]), colors.raised)]) {
        expect(colord(colors[tone]).contrast(ground)).toBeGreaterThanOrEqual(4.5);
      }
    },
  );

  test.each(['accentFill', 'dangerFill', 'successFill'])('text on %s reaches 4.5:1', (fill) => {
    expect(colord(colors.onFill).contrast(colors[fill])).toBeGreaterThanOrEqual(4.5);
  });
});
