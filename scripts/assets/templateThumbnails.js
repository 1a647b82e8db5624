// Draws the gallery's thumbnails. Run it after changing a template:
// `node scripts/run.js scripts/assets/templateThumbnails.js`
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import sharp from 'sharp';
import recipes from '../../assets/templates/manifest.json';
import { canvasScene } from '../../services/design/canvasScene';
import { toSvg } from '../../utils/scene/toSvg';
import { recipeCanvas } from '../../utils/templates/recipeCanvas';
import { templateDigest } from './templateDigest';

const FOLDER = 'assets/templates/thumbnails';

// A gallery tile on a screen of about 2.5 pixels to the point.
const TILE = { width: 400, height: 500, fit: 'inside' };

export default async function drawThumbnails() {
  rmSync(FOLDER, { recursive: true, force: true });
  mkdirSync(FOLDER);
  for (const recipe of recipes) {
    const svg = toSvg(await canvasScene(recipeCanvas(recipe)));
    await sharp(Buffer.from(svg))
      .resize(TILE)
      .removeAlpha()
      .webp({ quality: 62, effort: 6, smartSubsample: true })
      .toFile(`${FOLDER}/${recipe.id}.webp`);
  }
  const digests = Object.fromEntries(recipes.map((recipe) => [recipe.id, templateDigest(recipe)]));
  writeFileSync(`${FOLDER}/digests.json`, `${JSON.stringify(digests, null, 2)}\n`);
  const entries = recipes.map(({ id }) => `  '${id}': require('./${id}.webp'),\n`).join('');
  const header = '// Written by scripts/assets/templateThumbnails.js\n';
  writeFileSync(
    `${FOLDER}/index.js`,
    `${header}// prettier-ignore\nexport const THUMBNAILS = {\n${entries}};\n`,
  );
}
