const LEAST_DEPTH = 20;
// Wiping out print also rounds off what lies this close to an edge.
const CLEARANCE = 4;
// About one short word.
const MOST_LOST_SHARE = 0.001;

/** Gives `hasPrintBeyond(side)`, which says whether cropping at a line would cut print away. */
export function printFinder({ width, plain, pale }) {
  const marks = [];
  for (let at = 0; at < pale.length; at += 1) {
    if (pale[at] - plain[at] >= LEAST_DEPTH) marks.push(at);
  }
  const countBeyond = ({ nx, ny, offset }) =>
    marks.filter((at) => (at % width) * nx + (at / width) * ny < offset - CLEARANCE).length;
  const counts = new Map();
  return (side) => {
    if (!counts.has(side)) counts.set(side, countBeyond(side));
    return counts.get(side) > MOST_LOST_SHARE * pale.length;
  };
}
