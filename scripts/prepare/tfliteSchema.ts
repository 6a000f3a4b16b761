// The parts of TensorFlow Lite's FlatBuffers schema that these scripts read and write.

export const FILE_IDENTIFIER = 'TFL3';
export const SCHEMA_VERSION = 3;

// Field indices by table.
export const MODEL = { version: 0, operatorCodes: 1, subgraphs: 2, buffers: 4, metadata: 6 };
export const SUBGRAPH = { tensors: 0, inputs: 1, outputs: 2, operators: 3 };
export const TENSOR = { shape: 0, type: 1, buffer: 2, name: 3 };
export const BUFFER = { data: 0 };
export const METADATA = { name: 0, buffer: 1 };
export const OPERATOR_CODE = { deprecatedBuiltinCode: 0, builtinCode: 3 };
export const OPERATOR = { opcodeIndex: 0, inputs: 1, outputs: 2, optionsType: 3, options: 4 };
export const OPERATOR_OPTIONS = { fusedActivation: 0 };

// Enum values.
export const TENSOR_TYPES = { float32: 0, int32: 2, uint8: 3 };
export const ACTIVATIONS = { none: 0, relu6: 3 };

export const BUILTIN_OPERATORS = {
  add: { code: 0, optionsType: 11 },
  floor: { code: 8, optionsType: 0 },
  fullyConnected: { code: 9, optionsType: 8 },
  multiply: { code: 18, optionsType: 21 },
  gather: { code: 36, optionsType: 23 },
  cast: { code: 53, optionsType: 0 },
  sum: { code: 74, optionsType: 27 },
};
