import { LEAD_OVER_RIVAL, LINES_TO_TRUST } from '../../constants/scanning';

export function boundsOf(corners) {
  const xs = corners.map(([x]) => x);
  const ys = corners.map(([, y]) => y);
  return {
    left: Math.min(...xs),
    top: Math.min(...ys),
    right: Math.max(...xs),
    bottom: Math.max(...ys),
  };
}

/** The four corners of the upright box around some points, clockwise from the top left. */
export function boxAround(points) {
  const { left, top, right, bottom } = boundsOf(points);
  return [
    [left, top],
    [right, top],
    [right, bottom],
    [left, bottom],
  ];
}

const isSame = (a, b) => a.format === b.format && a.text === b.text;

function holdsMiddleOf(outer, inner) {
  const [a, b] = [outer, inner].map(({ corners }) => boundsOf(corners));
  const [x, y] = [(b.left + b.right) / 2, (b.top + b.bottom) / 2];
  return x >= a.left && x <= a.right && y >= a.top && y <= a.bottom;
}

const sharePlace = (a, b) => holdsMiddleOf(a, b) || holdsMiddleOf(b, a);

/** Adds one reading `{ format, text, corners, support }` to those so far. The same code adds up. */
export function withReading(readings, reading) {
  if (!readings.some((known) => isSame(known, reading))) return [...readings, reading];
  return readings.map((known) =>
    isSame(known, reading) ? { ...known, support: known.support + reading.support } : known,
  );
}

/** The readings to believe: those with enough support, and well ahead of a rival in the same place. */
export function trustedCodes(readings) {
  const outweighs = (reading, rival) =>
    reading.support === Infinity || reading.support >= LEAD_OVER_RIVAL * rival.support;
  return readings.filter(
    (reading) =>
      reading.support >= LINES_TO_TRUST &&
      readings.every(
        (rival) => rival === reading || !sharePlace(reading, rival) || outweighs(reading, rival),
      ),
  );
}

/** Top to bottom, and left to right among codes that sit side by side. */
export function inReadingOrder(codes) {
  const rows = [];
  const boxed = codes.map((code) => ({ code, ...boundsOf(code.corners) }));
  for (const box of boxed.sort((a, b) => a.top - b.top)) {
    const row = rows[rows.length - 1];
    if (row && box.top < row[0].bottom) row.push(box);
    else rows.push([box]);
  }
  return rows.flatMap((row) => row.sort((a, b) => a.left - b.left)).map(({ code }) => code);
}
