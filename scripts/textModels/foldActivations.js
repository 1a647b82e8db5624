// PP-OCRv4 was exported with each activation spelt out as six passes over the tensor:
//   y = x × Clip(x + 3) ÷ 6 × scale + shift
// Hard swish needs two, and the scale and shift can move into the next convolution's weights.

const scalarOf = (graph, node) =>
  graph.constant(node.input.find((name) => graph.tensors.has(name))).values[0];

const nextOf = (graph, node) => graph.consumersOf(node.output[0])[0];

const isPointwise = (graph, conv) => graph.constant(conv.input[1]).dims.at(-1) === 1;

/** Makes `conv` give for x what it gave for x × scale + shift. */
function absorb(graph, conv, scale, shift) {
  const { values, dims } = graph.constant(conv.input[1]);
  const perOutput = values.length / dims[0];
  const bias = graph.constant(conv.input[2]).values;
  values.forEach((weight, index) => (bias[Math.floor(index / perOutput)] += weight * shift));
  const weights = values.map((weight) => weight * scale);
  conv.input = [conv.input[0], graph.floats(weights, dims), graph.floats(bias)];
}

function foldActivation(graph, clip) {
  const x = graph.producerOf(clip.input[0]).input[0];
  const scaling = nextOf(graph, nextOf(graph, nextOf(graph, clip)));
  const shifting = nextOf(graph, scaling);
  const [scale, shift] = [scalarOf(graph, scaling), scalarOf(graph, shifting)];
  const swish = graph.op('Mul', [x, graph.op('HardSigmoid', [x], { alpha: 1 / 6, beta: 0.5 })]);
  const readers = graph.consumersOf(shifting.output[0]);

  if (!readers.every((node) => node.opType === 'Conv')) {
    scaling.input = [swish, graph.floats([scale])];
  } else if (readers.every((conv) => isPointwise(graph, conv))) {
    readers.forEach((conv) => absorb(graph, conv, scale, shift));
    graph.redirect(shifting.output[0], swish);
  } else {
    // A wider kernel pads with zeros, which a shift in its bias would count as signal.
    readers.forEach((conv) => absorb(graph, conv, scale, 0));
    graph.redirect(shifting.output[0], graph.op('Add', [swish, shift / scale]));
  }
}

function foldActivations(graph) {
  const clips = graph.nodes.filter((node) => node.opType === 'Clip');
  clips.forEach((clip) => foldActivation(graph, clip));
}

module.exports = { foldActivations };
