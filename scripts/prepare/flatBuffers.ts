import type { Builder, ByteBuffer } from 'flatbuffers';

/** A plain number is the offset of a table, vector or string; 0 omits the field. */
type Field = number | { int8: number } | { int32: number };

/** The size of an offset, an index and a vector's length prefix. */
export const ELEMENT_BYTES = 4;
const DATA_ALIGNMENT_BYTES = 16;

export function getFieldPosition(buffer: ByteBuffer, tablePosition: number, fieldIndex: number): number {
  return tablePosition + buffer.__offset(tablePosition, 4 + 2 * fieldIndex);
}

/** Returns the byte position of each element of a vector field. */
export function getElementPositions(buffer: ByteBuffer, tablePosition: number, fieldIndex: number): number[] {
  const fieldPosition = getFieldPosition(buffer, tablePosition, fieldIndex);
  const firstPosition = buffer.__vector(fieldPosition);
  return Array.from(
    { length: buffer.__vector_len(fieldPosition) },
    (_, index) => firstPosition + index * ELEMENT_BYTES,
  );
}

export function writeTable<Name extends string>(
  builder: Builder,
  fieldIndices: Record<Name, number>,
  fields: Partial<Record<NoInfer<Name>, Field>>,
): number {
  builder.startObject(Math.max(...Object.values<number>(fieldIndices)) + 1);
  for (const [name, field] of Object.entries(fields) as [Name, Field][]) {
    if (typeof field === 'number') builder.addFieldOffset(fieldIndices[name], field, 0);
    else if ('int8' in field) builder.addFieldInt8(fieldIndices[name], field.int8, 0);
    else builder.addFieldInt32(fieldIndices[name], field.int32, 0);
  }
  return builder.endObject();
}

export function writeTableVector(builder: Builder, tables: number[]): number {
  builder.startVector(ELEMENT_BYTES, tables.length, ELEMENT_BYTES);
  [...tables].reverse().forEach((table) => builder.addOffset(table));
  return builder.endVector();
}

export function writeScalarVector(builder: Builder, values: Uint8Array | Int32Array | Float32Array): number {
  const bytes = new Uint8Array(values.buffer, values.byteOffset, values.byteLength);
  builder.startVector(values.BYTES_PER_ELEMENT, values.length, DATA_ALIGNMENT_BYTES);
  for (let index = bytes.length - 1; index >= 0; index--) builder.writeInt8(bytes[index]);
  return builder.endVector();
}
