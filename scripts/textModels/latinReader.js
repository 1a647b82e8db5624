const { join } = require('node:path');
const latin = require('../../assets/models/Latin.json');
const { PIXELS, planesOf, readerOutputs } = require('./ends');
const { Graph, TYPES } = require('./graph');

// The paper's tone is the lightest within this many columns; ink fainter than the grain is paper.
const REACH = 12;
const PAPER_GRAIN = 0.15;

// Look-alikes of common signs, which nobody wants in copied text.
const PLAIN_FORMS = { ʼ: '’', ʻ: '‘', '⁄': '/', '‚': ',' };

/** How dark each pixel's ink is, from 0 to 1, whatever the lighting and also for light on dark. */
function inkOf(graph) {
  const op = graph.op.bind(graph);
  const gray = planesOf(graph, [{ weights: [0.3, 0.59, 0.11], bias: 0 }]);
  const across = { kernel_shape: [1, 2 * REACH + 1], pads: [0, REACH, 0, REACH] };

  // Ink is the rarer tone, so it skews the distribution its own way.
  const offset = op('Sub', [
    gray,
    op('AveragePool', [op('ReduceMean', [gray], { axes: [2] })], across),
  ]);
  const skew = op('ReduceMean', [op('Mul', [offset, op('Mul', [offset, offset])])]);
  const darkOnLight = op('Mul', [gray, op('Neg', [op('Sign', [skew])])]);

  const lightest = op('MaxPool', [op('ReduceMax', [darkOnLight], { axes: [2] })], across);
  const depth = op('Sub', [op('AveragePool', [lightest], across), darkOnLight]);

  // Full ink is the columns' typical greatest depth, weighted so that the gaps do not count.
  const deepest = op('ReduceMax', [depth], { axes: [2] });
  const weight = op('Mul', [deepest, deepest]);
  const fullInk = op('Div', [
    op('Add', [op('ReduceSum', [op('Mul', [weight, deepest])]), 1]),
    op('Add', [op('ReduceSum', [weight]), 1]),
  ]);
  const alpha = 1 / (1 - PAPER_GRAIN);
  return op('HardSigmoid', [op('Div', [depth, fullInk])], { alpha, beta: 1 - alpha });
}

/** The rows that hold the line's own letters, clear of its neighbours and of underlining. */
const middleRows = (graph, plane) =>
  graph.op('Slice', [plane, graph.integers([12]), graph.integers([35]), graph.integers([2])]);

/** The quick reader, which knows accents and currency signs. It also gives each column's `ink`. */
function latinReader() {
  const graph = Graph.read(join(__dirname, '../../assets/models/Latin.onnx'));
  const ink = inkOf(graph);
  graph.redirect('x', graph.op('Add', [graph.op('Mul', [ink, -2]), 1]));
  const classes = latin.classes.map((entry) => PLAIN_FORMS[entry] ?? entry);
  const alphabet = [...new Set(['', ' ', ...classes.filter(Boolean)])];
  const outputs = {
    ...readerOutputs(graph, classes, alphabet),
    ink: [graph.op('ReduceMax', [middleRows(graph, ink)], { axes: [2] }), TYPES.FLOAT],
  };
  return { bytes: graph.save(PIXELS, outputs), alphabet };
}

module.exports = { latinReader };
