import { ByteBuffer } from 'flatbuffers';

import { ELEMENT_BYTES, getElementPositions } from './flatBuffers';
import { MODEL, OPERATOR, SUBGRAPH } from './tfliteSchema';

export function pruneModel(model, outputCount) {
  const buffer = new ByteBuffer(Uint8Array.from(model));
  const readTensorIndices = (tablePosition, fieldIndex) =>
    getElementPositions(buffer, tablePosition, fieldIndex).map((position) => buffer.readInt32(position));
  const subgraph = buffer.__indirect(getElementPositions(buffer, buffer.__indirect(0), MODEL.subgraphs)[0]);
  const operatorPositions = getElementPositions(buffer, subgraph, SUBGRAPH.operators);
  const requiredTensors = new Set(readTensorIndices(subgraph, SUBGRAPH.outputs).slice(0, outputCount));
  const requiredOperators = [];
  for (const operator of operatorPositions.map((position) => buffer.__indirect(position)).reverse()) {
    if (!readTensorIndices(operator, OPERATOR.outputs).some((tensor) => requiredTensors.has(tensor)))
      continue;
    readTensorIndices(operator, OPERATOR.inputs).forEach((tensor) => requiredTensors.add(tensor));
    requiredOperators.unshift(operator);
  }
  requiredOperators.forEach((operator, index) => {
    buffer.writeInt32(operatorPositions[index], operator - operatorPositions[index]);
  });
  buffer.writeInt32(operatorPositions[0] - ELEMENT_BYTES, requiredOperators.length);
  buffer.writeInt32(getElementPositions(buffer, subgraph, SUBGRAPH.outputs)[0] - ELEMENT_BYTES, outputCount);
  return buffer.bytes();
}
