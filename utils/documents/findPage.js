import { areaOf, distance, isUsableOutline, keepInside, orientLike, wholePhoto } from './corners';
import { gradientsOf, strongestLines, supportAlong } from './edgeLines';
import { printFinder } from './printMarks';

const LINE_BUDGET = { count: 40, perDirection: 8 };
const LEAST_SIDE_SUPPORT = 0.35;
// Paper is never quite straight, and its margin is better cut than a sliver of the table kept.
const INSET = 0.7;
const OVERHANG_SHARE = 0.06;
const MOST_CORNER_COSINE = Math.cos((45 * Math.PI) / 180);

// A side scores for each pixel borne out by an edge. It loses for each that is not, most of all by
// its corners, which a stripe beside the page never reaches, and for an edge that runs on past
// them, as a floorboard's does. Paper is mostly paler than its ground.
const GAP_COST = 0.8;
const CORNER_GAP_COST = 2;
const RUN_ON_COST = 2;
const RUN_ON_LENGTH = 12;
const FAR_RUN_ON_COST = 0.6;
const DARK_INSIDE_WORTH = 0.6;
const CUT_OFF_WORTH = 0.6;

// A page that is darker than its ground or runs out of the photo needs more proof, since a table or
// a band of text on a flat scan looks much the same, and cropping to it would lose the rest.
const DEMANDS = {
  plain: { leastArea: 0.08, leastScorePerPixel: 0 },
  cutOff: { leastArea: 0.25, leastScorePerPixel: 0.33 },
  dark: { leastArea: 0.25, leastScorePerPixel: 0.33, keepsAllPrint: true },
  closeUp: { leastArea: 0.7, leastScorePerPixel: 0.6, keepsAllPrint: true },
};

/** Each line as the two sides that it could be, with `nx, ny` pointing into the page. */
function candidateSides(gradients) {
  const { width, height } = gradients;
  const reach = Math.ceil(Math.hypot(width, height) * (1 + OVERHANG_SHARE)) + RUN_ON_LENGTH;
  const sides = strongestLines(gradients, LINE_BUDGET).flatMap((line) => {
    const sums = supportAlong(line, gradients, reach);
    const upTo = (position) => sums[reach + Math.round(position)];
    const total = sums[sums.length - 1];
    const facing = (sign, worth, support) => ({
      nx: sign * line.nx,
      ny: sign * line.ny,
      offset: sign * line.offset + INSET,
      total,
      worth,
      support,
    });
    return [
      facing(1, 1, (from, to) => upTo(to) - upTo(from)),
      facing(-1, DARK_INSIDE_WORTH, (from, to) => upTo(-from) - upTo(-to)),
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
  const cornerGaps =
    2 * RUN_ON_LENGTH - support(from, from + RUN_ON_LENGTH) - support(to - RUN_ON_LENGTH, to);
  return (
    worth * borne -
    GAP_COST * gaps -
    CORNER_GAP_COST * cornerGaps -
    RUN_ON_COST * runOn -
    FAR_RUN_ON_COST * (total - borne)
  );
}

function demandsFor(edges) {
  if (edges.some((side) => side.worth < 1)) return edges.length === 4 ? DEMANDS.dark : undefined;
  return [undefined, DEMANDS.closeUp, DEMANDS.cutOff, DEMANDS.cutOff, DEMANDS.plain][edges.length];
}

function isLikelyPage({ outline, sides, score }, size, hasPrintBeyond) {
  const edges = sides.filter((side) => side.support);
  const demands = demandsFor(edges);
  if (!demands) return false;
  const edgeLength = sides.reduce(
    (sum, side, index) =>
      sum + (side.support ? distance(outline[index], outline[(index + 1) % 4]) : 0),
    0,
  );
  return (
    score >= demands.leastScorePerPixel * edgeLength &&
    areaOf(outline) >= demands.leastArea * size.width * size.height &&
    isUsableOutline(outline, size) &&
    !(demands.keepsAllPrint && edges.some(hasPrintBeyond))
  );
}

/**
 * The corners of the page in a small RGBA picture, or null if none stands out. Of all the outlines
 * that four straight edges make in its copy with the print `wiped` out, it is the best borne out.
 */
export function findPage(pixels, wiped) {
  const gradients = gradientsOf(pixels, wiped);
  const hasPrintBeyond = printFinder(gradients);
  const sides = candidateSides(gradients);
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
    const page = { outline, sides: ownSides, score, rank };
    if (rank > best.rank && isLikelyPage(page, pixels, hasPrintBeyond)) best = page;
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
