const { PIXELS, planesOf } = require('./ends');
const { Graph, TYPES } = require('./graph');

/**
 * Nothing here is learnt: it gives `rows`, how much the tone changes along each row of pixels.
 * Letters count in either polarity; rules, underlining and the edges of banners do not.
 */
function rowProfiler() {
  const graph = new Graph({ opset: 13 });
  const gray = planesOf(graph, [{ weights: [0.3, 0.59, 0.11], bias: 0 }]);
  const change = graph.op('Conv', [gray, graph.floats([-1, 1], [1, 1, 1, 2])]);
  const rows = graph.op('ReduceMean', [graph.op('Mul', [change, change])], { axes: [3] });
  return { bytes: graph.save(PIXELS, { rows: [rows, TYPES.FLOAT] }) };
}

module.exports = { rowProfiler };
