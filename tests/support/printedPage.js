// Pictures of printed pages, set by Pango, which shares no code with the app.
const sharp = require('sharp');
const { dirname, join } = require('node:path');

const fontIn = (name, file) =>
  join(dirname(require.resolve(`@expo-google-fonts/${name}/package.json`)), '400Regular', file);

const FONTS = {
  Inter: fontIn('inter', 'Inter_400Regular.ttf'),
  Lora: fontIn('lora', 'Lora_400Regular.ttf'),
  'Roboto Mono': fontIn('roboto-mono', 'RobotoMono_400Regular.ttf'),
};

const PROSE = {
  english:
    'The harbour office opens at seven every morning, and the first ferry leaves twenty minutes later. Tickets cost £4.50 for adults and may be bought on board. Passengers with bicycles should arrive early, because the lower deck fills quickly during the summer months.',
  french:
    'L’été dernier, nous avons visité un château près de la forêt. Le garçon a payé 12,50 € pour des crêpes et du thé. À côté de la rivière, ma sœur préfère goûter les fruits du marché, où tout coûte déjà très cher depuis Noël.',
  german:
    'Die Größe der Straße überrascht viele Gäste in München. Übermorgen öffnet das Büro für fünf Stunden, heißt es. Der Bäcker verkauft süße Brötchen für 3,20 € das Stück, und Ärzte müssen regelmäßig prüfen, ob alles gültig ist.',
  spanish:
    '¿Cuántos años tiene el niño que llegó ayer de España? ¡Qué día tan bonito para pasear por la montaña! La reunión terminará mañana después del mediodía, y el pingüino comió más rápido que ningún otro animal de Córdoba.',
};

const escapeMarkup = (text) => text.replace(/[&<]/g, (char) => `&#${char.charCodeAt(0)};`);

async function layerOf({ text, left, top, width, size = 26, font = 'Inter', ink = '#111111' }) {
  const markup = `<span foreground="${ink}">${escapeMarkup(text)}</span>`;
  const type = { font: `${font} ${size}`, fontfile: FONTS[font], spacing: Math.round(size / 5) };
  const input = await sharp({ text: { text: markup, ...type, width, rgba: true } })
    .png()
    .toBuffer();
  return { input, left, top };
}

async function panelOf({ left, top, width, height, fill }) {
  return { input: { create: { width, height, channels: 4, background: fill } }, left, top };
}

/**
 * A PNG of `items`, each a text `{ text, left, top, width?, size?, font?, ink? }` or a panel
 * `{ fill, left, top, width, height }`. The page is then turned clockwise by `turn` degrees.
 */
async function printPage(items, { width, height, paper = '#FFFFFF', turn = 0 }) {
  const layers = await Promise.all(items.map((item) => (item.fill ? panelOf : layerOf)(item)));
  const page = await sharp({ create: { width, height, channels: 4, background: paper } })
    .composite(layers)
    .png()
    .toBuffer();
  return sharp(page).rotate(turn, { background: paper }).png().toBuffer();
}

/** From 0 to 100: the F1 score of the words found against the true ones, in any order. */
function wordScore(truth, found) {
  const [wanted, given] = [truth, found].map((text) => text.split(/\s+/).filter(Boolean));
  const left = [...wanted];
  const right = given.filter((word) => left.includes(word) && left.splice(left.indexOf(word), 1));
  return (200 * right.length) / (wanted.length + given.length);
}

module.exports = { PROSE, printPage, wordScore };
