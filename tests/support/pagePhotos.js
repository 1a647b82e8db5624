// Photos of an A4 page, made with a pinhole camera model that shares no code with the app.
const sharp = require('sharp');

const PAGE = { width: 840, height: 1188 };

function randomFrom(seed) {
  let state = Math.imul(seed + 1, 2654435761) >>> 0;
  return (low = 0, high = 1) => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return low + ((high - low) * state) / 2 ** 32;
  };
}

const times = (count, draw) => Array.from({ length: count }, (_, index) => draw(index)).join('');
const rect = (x, y, width, height, fill, more = '') =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}" ${more}/>`;
const ground = (fill) => rect(-1500, -1500, 3000, 3000, fill);
const hue = (random, light) => `hsl(${random(0, 360) | 0},55%,${light | 0}%)`;

/** Each draws a surface around (0, 0), in thousandths of the photo's long side. */
const BACKGROUNDS = {
  dark: () => ground('#26282c'),
  lightDesk: () => ground('#d9d7d2'),
  wood: (random) =>
    ground('#b98a55') +
    times(300, () =>
      rect(-900, random(-900, 900), 1800, random(1, 6), '#6b4420', `opacity="${random(0.1, 0.4)}"`),
    ) +
    times(12, (index) => rect(-900, index * 170 - 900, 1800, 5, '#3a2410')),
  tiles: () =>
    ground('#6f6a63') +
    times(100, (index) =>
      rect((index % 10) * 190 - 950, Math.floor(index / 10) * 190 - 950, 182, 182, '#c4beb2'),
    ),
  stripes: () =>
    ground('#27497a') + times(22, (index) => rect(index * 84 - 900, -900, 36, 1800, '#b8c4d4')),
  carpet: (random) =>
    ground('#6d6258') +
    times(5000, () =>
      rect(random(-700, 700), random(-700, 700), 9, 9, hue(random, random(15, 60))),
    ),
  clutter: (random) =>
    ground('#7c858c') +
    times(16, () =>
      rect(
        random(-600, 500),
        random(-600, 500),
        random(15, 260),
        random(90, 300),
        hue(random, random(15, 65)),
        `transform="rotate(${random(0, 180)})"`,
      ),
    ),
};

/** Rows of small marks that stand for print, a dark banner or picture, and a ruled box. */
function printedMatter(random) {
  const marks = times(30 * 52, (index) =>
    random() < 0.18
      ? ''
      : rect(80 + (index % 52) * 13, 190 + Math.floor(index / 52) * 24, 5, 13, '#222'),
  );
  const block =
    random() < 0.5 ? rect(80, 70, 680, 80, '#1d2a44') : rect(420, 190, 340, 260, '#47525e');
  return marks + block + rect(80, 940, 680, 170, 'none', 'stroke="#222" stroke-width="3"');
}

const rasterize = ({ width, height }, body) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${body}</svg>`,
    ),
  )
    .removeAlpha()
    .raw()
    .toBuffer();

const dot = (a, b) => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
const cross = (a, b) =>
  [0, 1, 2].map((i) => a[(i + 1) % 3] * b[(i + 2) % 3] - a[(i + 2) % 3] * b[(i + 1) % 3]);

function turned([x, y], { roll, pitch, yaw }) {
  const [x1, y1] = [
    x * Math.cos(roll) - y * Math.sin(roll),
    x * Math.sin(roll) + y * Math.cos(roll),
  ];
  const z = y1 * Math.sin(pitch);
  return [
    x1 * Math.cos(yaw) + z * Math.sin(yaw),
    y1 * Math.cos(pitch),
    z * Math.cos(yaw) - x1 * Math.sin(yaw),
  ];
}

/** A pose, turned up to 30° and tilted up to 25°, from which the whole page is in view. */
function choosePose(random, { width, height }) {
  const focal = Math.hypot(width, height) * random(0.58, 0.75);
  const angles = { roll: random(-0.52, 0.52), pitch: random(-0.44, 0.44), yaw: random(-0.3, 0.3) };
  const [across, down] = [turned([1, 0], angles), turned([0, 1], angles)];
  const shift = [random(-60, 60), random(-80, 80)];
  for (let depth = ((focal * PAGE.height) / height) * random(1, 1.7); ; depth *= 1.04) {
    const origin = [...shift, depth].map(
      (at, i) => at - (across[i] * PAGE.width + down[i] * PAGE.height) / 2,
    );
    const corners = [
      [0, 0],
      [PAGE.width, 0],
      [PAGE.width, PAGE.height],
      [0, PAGE.height],
    ].map(([u, v]) => {
      const [x, y, z] = origin.map((at, i) => at + across[i] * u + down[i] * v);
      return [width / 2 + (focal * x) / z, height / 2 + (focal * y) / z];
    });
    if (corners.every(([x, y]) => x > 12 && y > 12 && x < width - 12 && y < height - 12)) {
      return {
        focal,
        corners,
        toPage: [cross(down, origin), cross(origin, across), cross(across, down)],
      };
    }
  }
}

/**
 * A JPEG of a tilted page, unevenly lit, with its true `corners`. `content` is SVG on an
 * 840 × 1188 page. `shadow` is how much light a hard-edged shadow takes from half the photo.
 */
async function pagePhoto({ seed, background, content, shadow = 0, width = 600, height = 800 }) {
  const random = randomFrom(seed);
  const { focal, corners, toPage } = choosePose(random, { width, height });
  const placing = `translate(${width / 2} ${height / 2}) scale(${Math.max(width, height) / 1000}) rotate(${random(0, 180)})`;
  const photo = await rasterize(
    { width, height },
    `<g transform="${placing}">${BACKGROUNDS[background](random)}</g>`,
  );
  const page = await rasterize(PAGE, ground('#f6f5f1') + (content ?? printedMatter(random)));
  const [lightAngle, fade] = [random(0, 2 * Math.PI), random(0, 0.3)];
  const [lightX, lightY] = [Math.cos(lightAngle) / height, Math.sin(lightAngle) / height];

  for (let at = 0; at < width * height; at += 1) {
    const ray = [(at % width) + 0.5 - width / 2, Math.floor(at / width) + 0.5 - height / 2, focal];
    const depth = dot(toPage[2], ray);
    const [u, v] = [dot(toPage[0], ray) / depth, dot(toPage[1], ray) / depth];
    const isOnPage = u >= 0 && v >= 0 && u < PAGE.width && v < PAGE.height;
    const [source, from] = isOnPage ? [page, (v | 0) * PAGE.width + (u | 0)] : [photo, at];
    const along = ray[0] * lightX + ray[1] * lightY;
    const light = (0.85 - fade * along) * (1 - shadow * Math.min(1, Math.max(0, along * 60)));
    const noise = random(-5, 5);
    for (let channel = 0; channel < 3; channel += 1) {
      photo[at * 3 + channel] = Math.min(
        255,
        Math.max(0, source[from * 3 + channel] * light + noise),
      );
    }
  }
  const raw = { width, height, channels: 3 };
  const bytes = await sharp(photo, { raw }).blur(0.7).jpeg({ quality: 85 }).toBuffer();
  return { bytes, corners, width, height };
}

/** The worst corner's distance from its true place, as a share of the photo's diagonal. */
function cornerError(found, { corners, width, height }) {
  if (!found) return 1;
  const distances = corners.map(([x, y], index) =>
    Math.hypot(found[index][0] - x, found[index][1] - y),
  );
  return Math.max(...distances) / Math.hypot(width, height);
}

module.exports = { BACKGROUND_NAMES: Object.keys(BACKGROUNDS), cornerError, pagePhoto };
