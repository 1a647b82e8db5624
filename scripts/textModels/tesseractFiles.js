// Readers for the parts of a Tesseract .traineddata file with 8-bit weights.

const CONTAINERS = /Series|Reversed|XYTranspose/;
const HAS_LEARNING_RATES = 64;
const HAS_INTEGER_WEIGHTS = 1;

function cursorOver(buffer) {
  let offset = 0;
  const take = (size) => (offset += size) - size;
  const int32 = () => buffer.readInt32LE(take(4));
  return {
    skip: take,
    int8: () => buffer.readInt8(take(1)),
    int32,
    double: () => buffer.readDoubleLE(take(8)),
    string: () => buffer.toString('utf8', take(int32()), offset),
  };
}

const times = (count, read) => Array.from({ length: count }, read);

/** A matrix holds a row for each output, ending in its bias, and then each row's scale. */
function readMatrix(file) {
  if (!(file.int8() & HAS_INTEGER_WEIGHTS)) throw new Error('Only 8-bit models can be converted');
  const [height, width] = [file.int32(), file.int32()];
  file.skip(1); // the array's filler value
  const integers = times(height, () => times(width, file.int8));
  const scales = times(file.int32(), file.double);
  const rows = integers.map((row, index) => row.map((value) => value * scales[index]));
  return { weights: rows.map((row) => row.slice(0, -1)), biases: rows.map((row) => row.at(-1)) };
}

/** The layers that have weights, in order. */
function readLayers(file, isReversed) {
  file.skip(1); // a marker
  const type = file.string();
  file.skip(2); // training switches
  const [flags, inputs, outputs] = times(3, file.int32);
  file.skip(4); // the number of weights
  file.string(); // the layer's name

  if (CONTAINERS.test(type)) {
    const layers = times(file.int32(), () =>
      readLayers(file, isReversed || type === 'RTLReversed'),
    );
    if (flags & HAS_LEARNING_RATES) file.skip(4 * file.int32());
    return layers.flat();
  }
  if (type.includes('LSTM')) {
    file.skip(4); // the width of its input and state together
    const [cell, input, forget, output] = times(4, () => readMatrix(file));
    return [{ inputs, outputs, isReversed, gates: { cell, input, forget, output } }];
  }
  const settingsSize = { Input: 20, Convolve: 8, Maxpool: 8 }[type];
  if (!settingsSize) return [readMatrix(file)];
  file.skip(settingsSize);
  return [];
}

function readNetwork(buffer) {
  const file = cursorOver(buffer);
  const layers = readLayers(file, false);
  const height = Number(file.string().split(',')[1]); // from a description such as [1,48,0,1…]
  file.skip(12); // training flags and counters
  return { layers, height, blank: file.int32() };
}

/** The character of each output class: '' for the blank, and null for a class that has none. */
function readClasses(unicharset, recoder, { layers, blank }) {
  const entries = unicharset.toString().split('\n').slice(1);
  const classes = layers.at(-1).biases.map((_, index) => (index === blank ? '' : null));
  const file = cursorOver(recoder);
  times(file.int32(), (_, id) => {
    file.skip(1); // whether the character is its own normal form
    const codes = times(file.int32(), file.int32);
    if (codes.length === 1) classes[codes[0]] ??= id === 0 ? ' ' : entries[id].split(' ')[0];
  });
  return classes;
}

module.exports = { readClasses, readNetwork };
