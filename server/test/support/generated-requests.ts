// Turns an operation of the OpenAPI description into requests: mostly ones that it allows and that
// name real records, so that they get past validation, and some that break it in one place.
import fc from 'fast-check';

/** Values that exist, by the name of a field or of a path's first segment. */
export type Known = Record<string, unknown[]>;

const AWKWARD_TEXT = ['', ' ', '\0', '\ud800', '%', '_\\', "'--", '"', '__proto__', 'constructor'];
const AWKWARD_FIGURES = ['0', '0.001', '1.5', '999999999', '999999999999.99', '9'.repeat(400)];
const AWKWARD_DAYS = ['1900-01-01', '2028-02-29', '2199-12-01', '2199-12-31', '9999-12-31'];

const mostly = <Value>(usual: fc.Arbitrary<Value>, rare: fc.Arbitrary<Value>, weight = 6) =>
  fc.oneof({ arbitrary: usual, weight }, { arbitrary: rare, weight: 1 });

const anyText = fc.oneof(
  fc.constantFrom(...AWKWARD_TEXT, 'कोठा १', 'ﷺ'.repeat(40), 'x'.repeat(5000), '9'.repeat(40)),
  fc.string({ unit: 'binary' })
);
const junk = fc.oneof(anyText, fc.jsonValue({ maxDepth: 2 }), fc.constantFrom(-1, 2 ** 53, 1e308));

const dayIn2027 = fc
  .tuple(fc.integer({ min: 1, max: 9 }), fc.constantFrom('01', '01', '01', '15', '31'))
  .map(([month, day]) => `2027-0${month}-${day}`);

function text({ format, pattern, minLength = 0, maxLength = 40 }) {
  if (format === 'uuid') return fc.uuid();
  if (format === 'date') return mostly(dayIn2027, fc.constantFrom(...AWKWARD_DAYS));
  if (pattern) return mostly(fc.nat(9999).map(String), fc.constantFrom(...AWKWARD_FIGURES));
  return mostly(fc.string({ minLength, maxLength }), anyText);
}

function shaped(schema, known: Known): fc.Arbitrary<unknown> {
  if (schema.anyOf) return fc.oneof(...schema.anyOf.map((it) => shaped(it, known)));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  switch (schema.type) {
    case 'object': {
      const fields = Object.entries(schema.properties).map(([name, field]) => {
        const value = valueFor(name, field, known);
        const isRequired = schema.required?.includes(name);
        return [name, isRequired ? value : mostly(fc.constant(undefined), value, 2)];
      });
      return fc.record(Object.fromEntries(fields));
    }
    case 'array':
      return fc.array(valueFor('id', schema.items, known), { minLength: 1, maxLength: 2 });
    case 'string':
      return text(schema);
    case 'integer':
      return mostly(fc.integer({ min: 1, max: 3 }), fc.constant(schema.maximum));
    case 'boolean':
      return fc.boolean();
    case 'null':
      return fc.constant(null);
    default:
      throw new Error(`No values are generated for ${JSON.stringify(schema)}`);
  }
}

function valueFor(name: string, schema, known: Known) {
  const fitting = shaped(schema, known);
  const isKnown = known[name] && schema.type !== 'object';
  const value = isKnown ? mostly(fc.constantFrom(...known[name]), fitting) : fitting;
  return mostly(value, junk, 30);
}

const escaped = (value) =>
  encodeURIComponent(Buffer.from(String(JSON.stringify(value))).toString());
const inAddress = (value) =>
  typeof value === 'string' ? encodeURIComponent(Buffer.from(value).toString()) : escaped(value);

export function requestsFor(path: string, { parameters = [], requestBody }, known: Known) {
  const subject = /([^/]+)\/\{id\}/.exec(path)?.[1];
  const parts = (place: string, names: Known) => {
    const own = parameters.filter((parameter) => parameter.in === place);
    const properties = Object.fromEntries(own.map(({ name, schema }) => [name, schema]));
    const required = own.filter((it) => it.required).map(({ name }) => name);
    return shaped({ type: 'object', properties, required }, names);
  };
  const bodySchema = requestBody?.content['application/json'].schema;
  return fc
    .tuple(
      parts('path', { ...known, id: known[subject] }),
      parts('query', known),
      bodySchema ? valueFor('body', bodySchema, known) : fc.constant(undefined)
    )
    .map(([params, query, body]) => {
      const search = Object.entries(query)
        .filter(([, value]) => value !== undefined)
        .map(([name, value]) => `${name}=${inAddress(value)}`);
      const address = path.replace(/\{(\w+)\}/g, (_, name) => inAddress(params[name]));
      return { url: `${address}?${search.join('&')}`, body: JSON.stringify(body) };
    });
}
