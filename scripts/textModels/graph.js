const { readFileSync } = require('node:fs');
const { dirname, join } = require('node:path');

// The runtime's package holds the ONNX schema, but does not export it.
const runtimeFolder = join(dirname(require.resolve('onnxruntime-web')), '..');
const { onnx } = require(join(runtimeFolder, 'lib/onnxjs/ort-schema/protobuf/onnx.js'));

const TYPES = onnx.TensorProto.DataType;
const { AttributeType } = onnx.AttributeProto;

const FLOAT_ATTRIBUTES = ['alpha', 'beta'];

function attributeOf([name, value]) {
  if (Array.isArray(value)) return { name, type: AttributeType.INTS, ints: value };
  if (typeof value === 'string') return { name, type: AttributeType.STRING, s: Buffer.from(value) };
  if (FLOAT_ATTRIBUTES.includes(name)) return { name, type: AttributeType.FLOAT, f: value };
  return { name, type: AttributeType.INT, i: value };
}

const valueInfo = (name, elemType) => ({ name, type: { tensorType: { elemType } } });

/** An ONNX graph that can be edited. Values go by name; nodes are put in order when it is saved. */
class Graph {
  constructor({ opset, nodes = [], tensors = new Map() }) {
    Object.assign(this, { opset, nodes, tensors, count: nodes.length + tensors.size });
  }

  static read(path) {
    const { graph, opsetImport } = onnx.ModelProto.decode(readFileSync(path));
    const isConstant = (node) => node.opType === 'Constant';
    const tensors = new Map([
      ...graph.initializer.map((tensor) => [tensor.name, tensor]),
      ...graph.node.filter(isConstant).map((node) => [node.output[0], node.attribute[0].t]),
    ]);
    const nodes = graph.node.filter((node) => !isConstant(node));
    return new Graph({ opset: Number(opsetImport[0].version), nodes, tensors });
  }

  newName() {
    this.count += 1;
    return `v${this.count}`;
  }

  addTensor(array, dims, dataType) {
    const name = this.newName();
    this.tensors.set(name, { dims, dataType, rawData: new Uint8Array(array.buffer) });
    return name;
  }

  floats(values, dims = [values.length]) {
    return this.addTensor(Float32Array.from(values), dims, TYPES.FLOAT);
  }

  integers(values) {
    return this.addTensor(BigInt64Array.from(values, BigInt), [values.length], TYPES.INT64);
  }

  /** A float constant's `{ values, dims }`. */
  constant(name) {
    const { rawData, floatData, dims } = this.tensors.get(name);
    const values = rawData.length ? new Float32Array(Uint8Array.from(rawData).buffer) : floatData;
    return { values: Float32Array.from(values), dims: dims.map(Number) };
  }

  /** Adds a node and returns the name of its last output. A number stands for a float constant. */
  op(opType, inputs, attributes = {}, output = [this.newName()]) {
    const input = inputs.map((value) => (typeof value === 'number' ? this.floats([value]) : value));
    this.nodes.push({
      opType,
      input,
      output,
      attribute: Object.entries(attributes).map(attributeOf),
    });
    return output.at(-1);
  }

  producerOf(name) {
    return this.nodes.find((node) => node.output.includes(name));
  }

  consumersOf(name) {
    return this.nodes.filter((node) => node.input.includes(name));
  }

  /** Makes every node that read `from` read `to`. */
  redirect(from, to) {
    for (const node of this.consumersOf(from)) {
      node.input = node.input.map((name) => (name === from ? to : name));
    }
  }

  /**
   * The model's bytes, without what its outputs do not need.
   * `input` is `[name, type]`; `outputs` maps each public name to `[value, type]`.
   */
  save(input, outputs) {
    const entries = Object.entries(outputs);
    entries.forEach(([name, [value, to]]) => this.op('Cast', [value], { to }, [name]));
    const needed = new Set();
    const visit = (name) => {
      const node = name && this.producerOf(name);
      if (!node || needed.has(node)) return;
      node.input.forEach(visit);
      needed.add(node);
    };
    Object.keys(outputs).forEach(visit);
    const used = new Set([...needed].flatMap((node) => node.input));
    const graph = {
      name: 'text',
      node: [...needed],
      initializer: [...this.tensors]
        .filter(([name]) => used.has(name))
        .map(([name, tensor]) => ({ ...tensor, name })),
      input: [valueInfo(...input)],
      output: entries.map(([name, [, type]]) => valueInfo(name, type)),
    };
    return onnx.ModelProto.encode({
      irVersion: 8,
      opsetImport: [{ version: this.opset }],
      graph,
    }).finish();
  }
}

module.exports = { Graph, TYPES };
