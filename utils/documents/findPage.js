import { areaOf, distance, isUsableOutline, keepInside, orientLike, wholePhoto } from './corners';
import { gradientsOf, strongestLines, supportAlong } from './edgeLines';

const LINE_BUDGET = { count: 40, perDirection: 8 };
const LEAST_SIDE_SUPPORT = 0.35;
const OVERHANG_SHARE = 0.06;
const MOST_CORNER_COSINE = Math.cos((45 * Math.PI) / 180);

// A side scores for each pixel borne out by an edge, and loses for each that is not and for an
// edge that runs on past its corners, as a floorboard's does. Paper is mostly paler than its ground.
const GAP_COST = 0.8;
const RUN_ON_COST = 2;
const RUN_ON_LENGTH = 12;
const FAR_RUN_ON_COST = 0.6;
const DARK_INSIDE_WORTH = 0.6;
const CUT_OFF_WORTH = 0.6;

// A page that is darker than its ground or runs out of the photo needs more proof, since a table or
// a band of text on a flat scan looks much the same, and cropping to it would lose the rest.
const PLAIN_PAGE = { leastArea: 0.08, leastScorePerPixel: 0 };
const DOUBTFUL_PAGE = { leastArea: 0.25, leastScorePerPixel: 0.33 };

/** Each line as the two sides that it could be, with `nx, ny` pointing into the page. */
function candidateSides(pixels) {
  const { width, height } = pixels;
  const reach = Math.ceil(Math.hypot(width, height) * (1 + OVERHANG_SHARE)) + RUN_ON_LENGTH;
  const gradients = gradientsOf(pixels);
  const sides = strongestLines(gradients, LINE_BUDGET).flatMap((line) => {
    const sums = supportAlong(line, gradients, reach);
    const upTo = (position) => sums[reach + Math.round(position)];
    const total = sums[sums.length - 1];
    const reversed = { nx: -line.nx, ny: -line.ny, offset: -line.offset };
    return [
      { ...line, total, worth: 1, support: (from, to) => upTo(to) - upTo(from) },
      {
        ...reversed,
        total,
        worth: DARK_INSIDE_WORTH,
        support: (from, to) => upTo(-from) - upTo(-to),
      },
    ];
  });
  // Where a page runs out of the photo, the photo's border stands in for its side.
  const borders = [
    { nx: 0, ny: 1, offset: 0 },
    { nx: -1, ny: 0, offset: -width },
    { nx: 0, ny: -1, offset: -height },
    { nx: 1, ny: 0, offset: 0 },
  ];
  return [...sides, ...borders];
}

/** Where side `b` follows side `a` clockwise, if they meet in or near the photo. */
function cornerOf(a, b, { width, height }) {
  const sine = a.nx * b.ny - a.ny * b.nx;
  if (sine <= 0 || Math.abs(a.nx * b.nx + a.ny * b.ny) > MOST_CORNER_COSINE) return null;
  const x = (a.offset * b.ny - b.offset * a.ny) / sine;
  const y = (b.offset * a.nx - a.offset * b.nx) / sine;
  const [slackX, slackY] = [width * OVERHANG_SHARE, height * OVERHANG_SHARE];
  return x < -slackX || y < -slackY || x > width + slackX || y > height + slackY ? null : [x, y];
}

/** The score of a side between two corners, or null if it can't be a page's. */
function scoreSide({ nx, ny, worth, total, support }, start, end) {
  const from = end[1] * nx - end[0] * ny;
  const to = start[1] * nx - start[0] * ny;
  if (to - from < 2 * RUN_ON_LENGTH) return null;
  if (!support) return 0;
  const borne = support(from, to);
  if (borne < LEAST_SIDE_SUPPORT * (to - from)) return null;
  const runOn = support(from - RUN_ON_LENGTH, from - 2) + support(to + 2, to + RUN_ON_LENGTH);
  const gaps = to - from - borne;
  return worth * borne - GAP_COST * gaps - RUN_ON_COST * runOn - FAR_RUN_ON_COST * (total - borne);
}

function isLikelyPage({ outline, sides, score }, pixels) {
  const edges = sides.filter((side) => side.support);
  const isPaleInside = edges.every((side) => side.worth === 1);
  if (edges.length < (isPaleInside ? 2 : 4)) return false;
  const demands = isPaleInside && edges.length === 4 ? PLAIN_PAGE : DOUBTFUL_PAGE;
  const edgeLength = sides.reduce(
    (sum, side, index) =>
      sum + (side.support ? distance(outline[index], outline[(index + 1) % 4]) : 0),
    0,
  );
  return (
    score >= demands.leastScorePerPixel * edgeLength &&
    areaOf(outline) >= demands.leastArea * pixels.width * pixels.height &&
    isUsableOutline(outline, pixels)
  );
}

/**
 * The corners of the page in a small RGBA picture, or null if none stands out. Of all the outlines
 * that four straight edges make, it is the one whose sides the picture bears out best.
 */
export function findPage(pixels) {
  const sides = candidateSides(pixels);
  const corners = sides.map((a) => sides.map((b) => cornerOf(a, b, pixels)));
  const followers = corners.map((row) => row.flatMap((corner, index) => (corner ? [index] : [])));
  const between = (before, side, after) =>
    scoreSide(sides[side], corners[before][side], corners[side][after]);
  let best = { rank: 0, outline: null };

  function consider(a, b, c, d, scoreSoFar) {
    const scores = [between(b, c, d), between(c, d, a), between(d, a, b)];
    const score = scoreSoFar + scores[0] + scores[1] + scores[2];
    if (score <= best.rank || scores.includes(null)) return;
    const outline = [corners[d][a], corners[a][b], corners[b][c], corners[c][d]].map((corner) =>
      keepInside(corner, pixels),
    );
    const ownSides = [a, b, c, d].map((index) => sides[index]);
    const rank = ownSides.every((side) => side.support) ? score : score * CUT_OFF_WORTH;
    if (rank > best.rank && isLikelyPage({ outline, sides: ownSides, score }, pixels)) {
      best = { rank, outline };
    }
  }

  // Each outline is met once, starting from its side with the lowest index.
  for (let a = 0; a < sides.length; a += 1) {
    for (const b of followers[a].filter((index) => index > a)) {
      for (const c of followers[b]) {
        const score = c > a ? between(a, b, c) : null;
        if (score === null) continue;
        for (const d of followers[c]) if (d > a && corners[d][a]) consider(a, b, c, d, score);
      }
    }
  }
  return best.outline && orientLike(best.outline, wholePhoto(pixels));
}
