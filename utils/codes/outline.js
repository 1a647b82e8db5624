// A grid is { columns, rows, cells }: one byte a module, row by row, 1 where it is dark.

// Headings run clockwise: right, down, left, up.
const LINES = ['h', 'v', 'h-', 'v-'];
const RIGHT_TURN_ARCS = ['.5.5', '-.5.5', '-.5-.5', '.5-.5'].map((to) => `a.5.5 0 0 1 ${to}`);
const LEFT_TURN_ARCS = ['.5-.5', '.5.5', '-.5.5', '-.5-.5'].map((to) => `a.5.5 0 0 0 ${to}`);

/** For each grid corner, one bit per heading in which an edge leaves it with dark on its right. */
function edgesOf({ columns, rows, cells }) {
  const stride = columns + 1;
  const edges = new Uint8Array(stride * (rows + 1));
  for (let y = 0, cell = 0; y < rows; y += 1) {
    for (let x = 0; x < columns; x += 1, cell += 1) {
      if (!cells[cell]) continue;
      const corner = y * stride + x;
      if (y === 0 || !cells[cell - columns]) edges[corner] |= 1;
      if (x === columns - 1 || !cells[cell + 1]) edges[corner + 1] |= 2;
      if (y === rows - 1 || !cells[cell + columns]) edges[corner + stride + 1] |= 4;
      if (x === 0 || !cells[cell - 1]) edges[corner + stride] |= 8;
    }
  }
  return edges;
}

/**
 * Path data around each patch of dark modules, so that no seams show between them. Holes wind the
 * other way. `outer` and `inner` list the headings after which such a corner is rounded.
 */
export function outlinePath(grid, { outer = [], inner = [] } = {}) {
  const stride = grid.columns + 1;
  const steps = [1, stride, -1, -stride];
  const edges = edgesOf(grid);
  const traced = new Uint8Array(edges.length);
  const rightArcs = RIGHT_TURN_ARCS.map((arc, heading) => (outer.includes(heading) ? arc : ''));
  const leftArcs = LEFT_TURN_ARCS.map((arc, heading) => (inner.includes(heading) ? arc : ''));

  // A loop starts heading right, after a right turn from going up or a left turn from going down.
  function trace(start) {
    const isOuterStart = edges[start + stride] & 8;
    let arc = isOuterStart ? rightArcs[3] : leftArcs[1];
    let d = `M${(start % stride) + (arc ? 0.5 : 0)} ${Math.floor(start / stride)}`;
    let corner = start;
    let heading = 0;
    let length = 0;
    do {
      if (heading === 0) traced[corner] = 1;
      corner += steps[heading];
      length += 1;
      // Turning right first keeps modules that touch only at a corner apart.
      const turnsRight = edges[corner] & (1 << ((heading + 1) & 3));
      if (!turnsRight && edges[corner] & (1 << heading)) continue;
      if (arc) length -= 0.5;
      arc = turnsRight ? rightArcs[heading] : leftArcs[heading];
      if (arc) length -= 0.5;
      d += length > 0 ? LINES[heading] + (length < 1 ? '.5' : length) + arc : arc;
      heading = (heading + (turnsRight ? 1 : 3)) & 3;
      length = 0;
    } while (corner !== start || heading !== 0);
    return `${d}z`;
  }

  let d = '';
  for (let corner = 0; corner < edges.length; corner += 1) {
    if (edges[corner] & 1 && !traced[corner]) d += trace(corner);
  }
  return d;
}
