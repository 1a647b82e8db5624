// PP-OCRv4 was exported with eight passes over the tensor after most convolutions:
//   x = convolution × scale + shift
//   y = x × Clip(x + 3) ÷ 6 × scale + shift
// Hard swish needs two, and the scales and shifts can move into the convolutions' weights.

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

/** Moves the scale and shift that follow a convolution into it. */
function foldOutputScaling(graph, conv) {
  const scaling = nextOf(graph, conv);
  if (scaling.opType !== 'Mul' || !graph.tensors.has(scaling.input[0])) return;
  const shifting = nextOf(graph, scaling);
  const [scale, shift] = [scalarOf(graph, scaling), scalarOf(graph, shifting)];
  const { values, dims } = graph.constant(conv.input[1]);
  const weights = values.map((weight) => weight * scale);
  const bias = graph.constant(conv.input[2]).values.map((value) => value * scale + shift);
  conv.input = [conv.input[0], graph.floats(weights, dims), graph.floats(bias)];
  graph.redirect(shifting.output[0], conv.output[0]);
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
  const nodesOf = (opType) => graph.nodes.filter((node) => node.opType === opType);
  nodesOf('Conv').forEach((conv) => foldOutputScaling(graph, conv));
  nodesOf('Clip').forEach((clip) => foldActivation(graph, clip));
}

module.exports = { foldActivations };
