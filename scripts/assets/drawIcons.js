// Draws the app's icon: a page with a folded corner that carries three QR eyes.
// Run with `node scripts/assets/drawIcons.js`.
const { join } = require('node:path');
const sharp = require('sharp');

const square = (x, y, side, r) =>
  `M${x + r} ${y}h${side - 2 * r}q${r} 0 ${r} ${r}v${side - 2 * r}q0 ${r} ${-r} ${r}h${2 * r - side}q${-r} 0 ${-r} ${-r}v${2 * r - side}q0 ${-r} ${r} ${-r}z`;
const eye = (x, y) =>
  square(x, y, 168, 48) + square(x + 30, y + 30, 108, 24) + square(x + 54, y + 54, 60, 16);

const PAGE = 'M340 192h250l194 194v346q0 100-100 100H340q-100 0-100-100V292q0-100 100-100z';
const CODE =
  eye(316, 364) +
  eye(316, 588) +
  eye(540, 588) +
  square(540, 472, 60, 16) +
  square(648, 472, 60, 16);
const MARK = `<path fill="#fff" fill-rule="evenodd" d="${PAGE}${CODE}M590 192v134q0 60 60 60h134z"/><path fill="#fff" opacity=".6" d="M590 192v134q0 60 60 60h134z"/>`;
const GROUND = (radius) =>
  `<linearGradient id="g" x2="0" y2="1"><stop stop-color="#2B93FF"/><stop offset="1" stop-color="#005BD1"/></linearGradient><rect width="1024" height="1024" rx="${radius}" fill="url(#g)"/>`;

const picture = (body) =>
  sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024">${body}</svg>`),
  );
const fileOf = (name) => join(__dirname, '../../assets/images', name);

picture(GROUND(0) + MARK)
  .removeAlpha()
  .toFile(fileOf('icon.png'));
picture(GROUND(220) + MARK)
  .resize(96)
  .toFile(fileOf('favicon.png'));
// Android crops an adaptive icon to the middle two thirds.
picture(`<g transform="translate(154 154) scale(.7)">${MARK}</g>`).toFile(fileOf('mark.png'));
