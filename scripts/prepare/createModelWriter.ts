import { Builder } from 'flatbuffers';

import { writeScalarVector, writeTable, writeTableVector } from './flatBuffers';
import {
  ACTIVATIONS,
  BUFFER,
  BUILTIN_OPERATORS,
  FILE_IDENTIFIER,
  MODEL,
  OPERATOR,
  OPERATOR_CODE,
  OPERATOR_OPTIONS,
  SCHEMA_VERSION,
  SUBGRAPH,
  TENSOR,
  TENSOR_TYPES,
} from './tfliteSchema';

interface TensorDescription {
  name: string;
  shape: number[];
  type?: keyof typeof TENSOR_TYPES;
}

/** Each `add` method returns the index of the new tensor. */
interface ModelWriter {
  addInput(tensor: TensorDescription): number;
  addConstant(tensor: TensorDescription, values: Int32Array | Float32Array): number;
  addOperator(
    name: keyof typeof BUILTIN_OPERATORS,
    inputs: number[],
    output: TensorDescription,
    activation?: keyof typeof ACTIVATIONS,
  ): number;
  /** Returns a .tflite file whose only output is the tensor added last. */
  finishModel(): Uint8Array;
}

export function createModelWriter(): ModelWriter {
  const builder = new Builder();
  const tensors: number[] = [];
  const operators: number[] = [];
  const operatorCodes: number[] = [];
  const inputIndices: number[] = [];
  // Buffer 0 is empty, and belongs to every tensor that is not a constant.
  const buffers = [writeTable(builder, BUFFER, {})];
  const writeIntegers = (values: number[]): number => writeScalarVector(builder, Int32Array.from(values));

  function addTensor({ name, shape, type = 'float32' }: TensorDescription, bufferIndex = 0): number {
    const tensor = writeTable(builder, TENSOR, {
      shape: writeIntegers(shape),
      type: { int8: TENSOR_TYPES[type] },
      buffer: { int32: bufferIndex },
      name: builder.createString(name),
    });
    return tensors.push(tensor) - 1;
  }

  return {
    addInput(tensor) {
      inputIndices.push(tensors.length);
      return addTensor(tensor);
    },
    addConstant(tensor, values) {
      const data = writeScalarVector(builder, new Uint8Array(values.buffer));
      return addTensor(tensor, buffers.push(writeTable(builder, BUFFER, { data })) - 1);
    },
    addOperator(name, inputs, output, activation = 'none') {
      const { code, optionsType } = BUILTIN_OPERATORS[name];
      const outputIndex = addTensor(output);
      const fusedActivation = { int8: ACTIVATIONS[activation] };
      operators.push(
        writeTable(builder, OPERATOR, {
          opcodeIndex: { int32: operatorCodes.length },
          inputs: writeIntegers(inputs),
          outputs: writeIntegers([outputIndex]),
          optionsType: { int8: optionsType },
          options: optionsType && writeTable(builder, OPERATOR_OPTIONS, { fusedActivation }),
        }),
      );
      operatorCodes.push(
        writeTable(builder, OPERATOR_CODE, {
          deprecatedBuiltinCode: { int8: code },
          builtinCode: { int32: code },
        }),
      );
      return outputIndex;
    },
    finishModel() {
      const subgraph = writeTable(builder, SUBGRAPH, {
        tensors: writeTableVector(builder, tensors),
        inputs: writeIntegers(inputIndices),
        outputs: writeIntegers([tensors.length - 1]),
        operators: writeTableVector(builder, operators),
      });
      const model = writeTable(builder, MODEL, {
        version: { int32: SCHEMA_VERSION },
        operatorCodes: writeTableVector(builder, operatorCodes),
        subgraphs: writeTableVector(builder, [subgraph]),
        buffers: writeTableVector(builder, buffers),
      });
      builder.finish(model, FILE_IDENTIFIER);
      return builder.asUint8Array();
    },
  };
}
