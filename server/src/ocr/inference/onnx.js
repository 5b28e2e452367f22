import { fileURLToPath } from 'node:url';
import protobuf from 'protobufjs';

const SCHEMA_PATH = fileURLToPath(new URL('./onnx.proto', import.meta.url));
const ATTRIBUTE_TYPES = { float: 1, int: 2, ints: 7 };

export const ELEMENT_TYPES = { float: 1, int64: 7 };
export const Model = protobuf.loadSync(SCHEMA_PATH).lookupType('Model');

function createAttribute([name, value]) {
  if (Array.isArray(value)) return { name, ints: value, type: ATTRIBUTE_TYPES.ints };
  if (Number.isInteger(value)) return { name, i: value, type: ATTRIBUTE_TYPES.int };
  return { name, f: value, type: ATTRIBUTE_TYPES.float };
}

export function createNode(opType, input, output, attributes = {}) {
  return {
    opType,
    input,
    output: [output],
    attribute: Object.entries(attributes).map(createAttribute),
  };
}

export function createInitializer(name, { data, dims }) {
  return { name, dims, dataType: ELEMENT_TYPES.float, rawData: new Uint8Array(data.buffer) };
}

export function readFloats({ rawData }) {
  return new Float32Array(new Uint8Array(rawData).buffer);
}
