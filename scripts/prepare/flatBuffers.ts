export const ELEMENT_BYTES = 4;
const DATA_ALIGNMENT_BYTES = 16;

export function getFieldPosition(buffer, tablePosition, fieldIndex) {
  return tablePosition + buffer.__offset(tablePosition, 4 + 2 * fieldIndex);
}

export function getElementPositions(buffer, tablePosition, fieldIndex) {
  const fieldPosition = getFieldPosition(buffer, tablePosition, fieldIndex);
  const firstPosition = buffer.__vector(fieldPosition);
  return Array.from(
    { length: buffer.__vector_len(fieldPosition) },
    (_, index) => firstPosition + index * ELEMENT_BYTES,
  );
}

export function writeTable(builder, fieldIndices, fields) {
  builder.startObject(Math.max(...Object.values(fieldIndices)) + 1);
  for (const [name, field] of Object.entries(fields)) {
    if (typeof field === 'number') builder.addFieldOffset(fieldIndices[name], field, 0);
    else if ('int8' in field) builder.addFieldInt8(fieldIndices[name], field.int8, 0);
    else builder.addFieldInt32(fieldIndices[name], field.int32, 0);
  }
  return builder.endObject();
}

export function writeTableVector(builder, tables) {
  builder.startVector(ELEMENT_BYTES, tables.length, ELEMENT_BYTES);
  [...tables].reverse().forEach((table) => builder.addOffset(table));
  return builder.endVector();
}

export function writeScalarVector(builder, values) {
  const bytes = new Uint8Array(values.buffer, values.byteOffset, values.byteLength);
  builder.startVector(values.BYTES_PER_ELEMENT, values.length, DATA_ALIGNMENT_BYTES);
  for (let index = bytes.length - 1; index >= 0; index--) builder.writeInt8(bytes[index]);
  return builder.endVector();
}
