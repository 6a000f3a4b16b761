import { ByteBuffer } from 'flatbuffers';

import { ELEMENT_BYTES, getElementPositions } from './flatBuffers';
import { MODEL, OPERATOR, SUBGRAPH } from './tfliteSchema';

/** Returns a copy of a .tflite file with only its first `outputCount` outputs and the operators that feed them. */
export function pruneModel(model: Uint8Array, outputCount: number): Uint8Array {
  const buffer = new ByteBuffer(Uint8Array.from(model));
  const readTensorIndices = (tablePosition: number, fieldIndex: number): number[] =>
    getElementPositions(buffer, tablePosition, fieldIndex).map((position) => buffer.readInt32(position));
  const subgraph = buffer.__indirect(getElementPositions(buffer, buffer.__indirect(0), MODEL.subgraphs)[0]);
  const operatorPositions = getElementPositions(buffer, subgraph, SUBGRAPH.operators);

  const requiredTensors = new Set(readTensorIndices(subgraph, SUBGRAPH.outputs).slice(0, outputCount));
  const requiredOperators: number[] = [];
  for (const operator of operatorPositions.map((position) => buffer.__indirect(position)).reverse()) {
    if (!readTensorIndices(operator, OPERATOR.outputs).some((tensor) => requiredTensors.has(tensor)))
      continue;
    readTensorIndices(operator, OPERATOR.inputs).forEach((tensor) => requiredTensors.add(tensor));
    requiredOperators.unshift(operator);
  }

  // Both vectors shrink in place. An element holds the offset from its own position to its table.
  requiredOperators.forEach((operator, index) => {
    buffer.writeInt32(operatorPositions[index], operator - operatorPositions[index]);
  });
  buffer.writeInt32(operatorPositions[0] - ELEMENT_BYTES, requiredOperators.length);
  buffer.writeInt32(getElementPositions(buffer, subgraph, SUBGRAPH.outputs)[0] - ELEMENT_BYTES, outputCount);
  return buffer.bytes();
}
