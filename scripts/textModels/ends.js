// What every model gains at its two ends, so that the app never loops over pixels or classes.
const { TYPES } = require('./graph');

/** Every model takes Skia's RGBA bytes as they are, shaped [1, height, width, 4]. */
const PIXELS = ['pixels', TYPES.UINT8];

/** Float planes, each a weighted sum of red, green and blue: `{ weights: [r, g, b], bias }`. */
function planesOf(graph, planes) {
  const bytes = graph.op('Transpose', [PIXELS[0]], { perm: [0, 3, 1, 2] });
  const weights = planes.flatMap((plane) => [...plane.weights, 0]);
  return graph.op('Conv', [
    graph.op('Cast', [bytes], { to: TYPES.FLOAT }),
    graph.floats(weights, [planes.length, 4, 1, 1]),
    graph.floats(planes.map((plane) => plane.bias)),
  ]);
}

/** Blue, green and red planes, each as (value ÷ 255 − mean) ÷ deviation. */
const normalizedBgr = (graph, means, deviations) =>
  planesOf(
    graph,
    [2, 1, 0].map((channel, plane) => ({
      weights: [0, 1, 2].map((index) => (index === channel ? 1 / 255 / deviations[plane] : 0)),
      bias: -means[plane] / deviations[plane],
    })),
  );

/**
 * Replaces a line reader's output layer with one that knows only `alphabet`, whose first entry is
 * the blank. `classes` spells each original class in that alphabet; any other class is cut, and
 * those spelt alike are summed. Gives each step's likeliest class and all its probabilities.
 */
function readerOutputs(graph, classes, alphabet) {
  const softmax = graph.nodes.findLast((node) => node.opType === 'Softmax');
  const add = graph.producerOf(softmax.input[0]);
  const matMul = graph.producerOf(add.input[0]);
  const { values: weights, dims } = graph.constant(matMul.input[1]);
  const bias = graph.constant(add.input[1]).values;

  const kept = [...classes.keys()].filter((index) => alphabet.includes(classes[index]));
  const keptWeights = Array.from({ length: dims[0] }, (_, row) =>
    kept.map((index) => weights[row * dims[1] + index]),
  ).flat();
  matMul.input[1] = graph.floats(keptWeights, [dims[0], kept.length]);
  add.input[1] = graph.floats(kept.map((index) => bias[index]));

  const sums = kept.flatMap((index) => alphabet.map((entry) => Number(entry === classes[index])));
  const probabilities = graph.op('MatMul', [
    softmax.output[0],
    graph.floats(sums, [kept.length, alphabet.length]),
  ]);
  return {
    best: [graph.op('ArgMax', [probabilities], { axis: 2, keepdims: 0 }), TYPES.INT32],
    probabilities: [probabilities, TYPES.FLOAT],
  };
}

module.exports = { PIXELS, normalizedBgr, planesOf, readerOutputs };
