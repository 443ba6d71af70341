// In a list of records, the repeated field names are over half of the JSON. Here each set of names
// is written once, and a record is an array of the set's number and its values.

type Packed = string | number | boolean | null | [shape: number, ...Packed[]];

/** The shape that marks a real array. */
const LIST = -1;

/** As `JSON.stringify`, for plain data. */
export function packJson(data: unknown): string {
  const shapes = new Map<string, number>();
  function pack(value: unknown): unknown {
    if (typeof value !== 'object' || value === null) return value;
    if (Array.isArray(value)) return [LIST, ...value.map(pack)];
    const fields = Object.entries(value).filter(([, field]) => field !== undefined);
    const names = JSON.stringify(fields.map(([name]) => name));
    if (!shapes.has(names)) shapes.set(names, shapes.size);
    return [shapes.get(names), ...fields.map(([, field]) => pack(field))];
  }
  const packed = JSON.stringify(pack(data));
  return `[[${[...shapes.keys()].join()}],${packed}]`;
}

export function unpackJson(text: string): unknown {
  const [shapes, data]: [string[][], Packed] = JSON.parse(text);
  function unpack(value: Packed | undefined): unknown {
    if (!Array.isArray(value)) return value;
    const names = shapes[value[0]];
    if (!names) return value.slice(1).map(unpack);
    const record: Record<string, unknown> = {};
    names.forEach((name, index) => (record[name] = unpack(value[index + 1])));
    return record;
  }
  return unpack(data);
}
