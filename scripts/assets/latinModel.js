// Converts Tesseract's Latin line model (tessdata_fast, Apache-2.0) to assets/models/Latin.*.
//   node scripts/assets/latinModel.js path/to/Latin.traineddata
// Debian has that file in tesseract-ocr-script-latn; combine_tessdata comes with tesseract-ocr.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const { tmpdir } = require('node:os');
const { join } = require('node:path');
const { Graph, TYPES } = require('../textModels/graph');
const { readClasses, readNetwork } = require('../textModels/tesseractFiles');

const POOL = 3;

/** Tesseract's 3×3 window lists its pixels column by column, ONNX's row by row. */
function convolution(graph, input, { weights, biases }) {
  const kernels = weights.flatMap((row) => [0, 3, 6, 1, 4, 7, 2, 5, 8].map((index) => row[index]));
  return graph.op(
    'Conv',
    [input, graph.floats(kernels, [weights.length, 1, 3, 3]), graph.floats(biases)],
    { pads: [1, 1, 1, 1] },
  );
}

/** With `lastOnly`, the layer sums up each sequence in its final state. */
function lstm(graph, input, { inputs, outputs, isReversed, gates }, lastOnly) {
  const ordered = [gates.input, gates.output, gates.forget, gates.cell];
  const rows = ordered.flatMap((gate) => gate.weights);
  const columns = (start, end) => rows.flatMap((row) => row.slice(start, end));
  const biases = [...ordered.flatMap((gate) => gate.biases), ...rows.map(() => 0)];
  const states = graph.op(
    'LSTM',
    [
      input,
      graph.floats(columns(0, inputs), [1, rows.length, inputs]),
      graph.floats(columns(inputs), [1, rows.length, outputs]),
      graph.floats(biases, [1, biases.length]),
    ],
    { hidden_size: outputs, direction: isReversed ? 'reverse' : 'forward' },
    lastOnly ? ['', graph.newName()] : [graph.newName()],
  );
  return graph.op('Reshape', [states, graph.integers([-1, 1, outputs])]);
}

/** From `x`, [1, 1, height, width] with ink at −1 and paper at 1, to `y`, [steps, 1, classes]. */
function modelOf({ layers, height }) {
  const graph = new Graph({ opset: 13 });
  const [first, ...recurrent] = layers.slice(0, -1);
  const { weights, biases } = layers.at(-1);

  // Pooling before tanh gives the same result as after it, for a ninth of the work.
  const pooled = graph.op('MaxPool', [convolution(graph, 'x', first)], {
    kernel_shape: [POOL, POOL],
    strides: [POOL, POOL],
  });
  const columns = graph.op('Reshape', [
    graph.op('Transpose', [graph.op('Tanh', [pooled])], { perm: [2, 3, 0, 1] }),
    graph.integers([height / POOL, -1, first.biases.length]),
  ]);
  // The first LSTM runs down each column; the others run along the line.
  const features = recurrent.reduce((x, layer, i) => lstm(graph, x, layer, i === 0), columns);

  const transposed = weights[0].flatMap((_, column) => weights.map((row) => row[column]));
  const scores = graph.op('Add', [
    graph.op('MatMul', [features, graph.floats(transposed, [weights[0].length, weights.length])]),
    graph.floats(biases),
  ]);
  const y = graph.op('Softmax', [scores], { axis: 2 });
  return graph.save(['x', TYPES.FLOAT], { y: [y, TYPES.FLOAT] });
}

function convert(trainedData) {
  const folder = fs.mkdtempSync(join(tmpdir(), 'latin-model-'));
  const parts = ['lstm', 'lstm-unicharset', 'lstm-recoder'].map((end) => join(folder, `x.${end}`));
  execFileSync('combine_tessdata', ['-e', trainedData, ...parts], { stdio: 'ignore' });
  const [networkFile, unicharset, recoder] = parts.map((part) => fs.readFileSync(part));
  fs.rmSync(folder, { recursive: true });

  const network = readNetwork(networkFile);
  const classes = readClasses(unicharset, recoder, network);
  const target = join(__dirname, '../../assets/models/Latin');
  fs.writeFileSync(`${target}.onnx`, modelOf(network));
  fs.writeFileSync(`${target}.json`, `${JSON.stringify({ classes })}\n`);
}

convert(process.argv[2]);
