// Shares of the way from the quietest row to the busiest.
const BODY = 0.4;
const VALLEY = 0.2;
const EDGE = 0.04;

/**
 * The rows that the line in the middle of a strip covers, ascenders and descenders included, as
 * shares of the strip's height: `{ top, bottom }`. `rows` says how busy each row is.
 */
export function inkBand(rows) {
  const middle = Array.from(rows.subarray(rows.length * 0.38, rows.length * 0.62));
  const [peak, floor] = [Math.max(...middle), Math.min(...rows)];
  const levelAt = (row) => (rows[row] - floor) / (peak - floor);

  // Past the letters' body, ink thins out to nothing, or to a valley before the next line.
  const edgeFrom = (start, step) => {
    let row = start;
    while (levelAt(row + step) > BODY || Math.abs(row / rows.length - 0.5) < 0.1) row += step;
    let valley = row;
    for (row += step; row >= 0 && row < rows.length; row += step) {
      if (levelAt(row) > BODY && levelAt(valley) < VALLEY) break;
      if (levelAt(row) < EDGE) return row;
      if (levelAt(row) < levelAt(valley)) valley = row;
    }
    return valley;
  };
  const center = Math.floor(rows.length / 2);
  return {
    top: (edgeFrom(center, -1) + 1) / rows.length,
    bottom: edgeFrom(center, 1) / rows.length,
  };
}
