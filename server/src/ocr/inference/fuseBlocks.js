// PP-OCRv4 was exported with eight element-wise nodes after most convolutions: a scalar scale and
// shift, hard swish spelled out, and another scale and shift. ONNX Runtime fuses none of them, and
// changes memory layout around each group. The equivalent nodes here stay in its fast layout.

import { createInitializer, createNode, Model, readFloats } from './onnx.js';

const SCALED_CONVOLUTION = ['Conv', 'Mul', 'Add'];
const SCALED_HARD_SWISH = ['Add', 'Clip', 'Mul', 'Div', 'Mul', 'Add'];

function startsWith(nodes, opTypes) {
  return opTypes.every((opType, index) => nodes[index]?.opType === opType);
}

/** Rewrites a serialized PP-OCRv4 model into a faster one with the same outputs. */
export function fuseBlocks(modelBytes) {
  const model = Model.decode(modelBytes);
  const { graph } = model;
  const constantNodes = graph.node.filter(node => node.opType === 'Constant');
  const constants = new Map(constantNodes.map(node => [node.output[0], node.attribute[0].t]));
  const readScalar = node =>
    readFloats(constants.get(node.input.find(name => constants.has(name))))[0];

  function addInitializer(data, dims = [data.length]) {
    const name = `fused.${graph.initializer.length}`;
    graph.initializer.push(createInitializer(name, { data, dims }));
    return name;
  }

  function foldIntoConvolution([convolution, multiply, add]) {
    const [input, weightsName, biasName] = convolution.input;
    const [scale, shift] = [multiply, add].map(readScalar);
    const weights = constants.get(weightsName);
    const scaledWeights = addInitializer(
      readFloats(weights).map(value => scale * value),
      weights.dims,
    );
    const scaledBias = addInitializer(
      readFloats(constants.get(biasName)).map(value => scale * value + shift),
    );
    return { ...convolution, input: [input, scaledWeights, scaledBias], output: add.output };
  }

  function replaceHardSwish([offset, clip, , divide, multiply, add], channelCount) {
    const [input] = offset.input;
    const [gate] = clip.output;
    const [activated] = divide.output;
    // With a mean of 0 and a variance of 1, batch normalization is a plain scale and shift.
    const parameters = [readScalar(multiply), readScalar(add), 0, 1].map(value =>
      addInitializer(new Float32Array(channelCount).fill(value)),
    );
    return [
      createNode('HardSigmoid', [input], gate, { alpha: 1 / 6 }),
      createNode('Mul', [input, gate], activated),
      createNode('BatchNormalization', [activated, ...parameters], add.output[0], {
        epsilon: 1e-12,
      }),
    ];
  }

  const remaining = graph.node.filter(node => node.opType !== 'Constant');
  graph.node = constantNodes;
  while (remaining.length > 0) {
    if (!startsWith(remaining, SCALED_CONVOLUTION)) {
      graph.node.push(remaining.shift());
      continue;
    }
    const channelCount = readFloats(constants.get(remaining[0].input[2])).length;
    graph.node.push(foldIntoConvolution(remaining.splice(0, SCALED_CONVOLUTION.length)));
    if (startsWith(remaining, SCALED_HARD_SWISH)) {
      graph.node.push(
        ...replaceHardSwish(remaining.splice(0, SCALED_HARD_SWISH.length), channelCount),
      );
    }
  }
  return Model.encode(model).finish();
}
