import fc from 'fast-check';

const encodeCursor = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');

/** Text that commonly breaks decoders, SQL casts, object lookups, headers and markup. */
export const INVALID_STRINGS = [
  ...['', ' ', 'a\0b', 'a\ud800b', 'a\r\nb: c', '\u202e\ufeff', '💥', 'İß'],
  ...['__proto__', 'constructor', 'constructor.com', 'a.constructor', 'null', 'NaN'],
  ...['-1', '0', '1.5', '1e400', '2147483648', '9007199254740991', '9'.repeat(30), '9:1:'],
  ...['0000-00-00', '0000-01-01', '2027-02-30', '0000-01-01T00:00:00Z', '9999-12-31T23:59:59Z'],
  ...[
    '%',
    '\\',
    `'"`,
    '{,}',
    '(*[',
    '<fuzz-marker>',
    '.',
    'a..com',
    'xn--.com',
    'xn--a.com',
    'http://',
    'a@',
  ],
  ...['a'.repeat(300), 'é'.repeat(1200), '00000000-0000-4000-8000-000000000000'],
  ...[null, {}, [], ['x'], ['x', 'x'], [1e30], [1e30, 'x'], [{}, {}], 'x', 1e30, -1.5].map(
    encodeCursor,
  ),
];

export const INVALID_NUMBERS = [
  -1,
  0,
  0.5,
  1e-320,
  2 ** 15,
  2 ** 31,
  2 ** 53 - 1,
  -(2 ** 53 - 1),
  1e308,
];

/** Generates variants of `samples` with a few ranges replaced by `tokens`, invalid strings or random text. */
export function createMutationArbitrary(samples, tokens) {
  const insertion = fc.oneof(
    { weight: 3, arbitrary: fc.constantFrom(...tokens) },
    fc.constantFrom(...INVALID_STRINGS),
    fc.string({ unit: 'binary' }),
  );
  const edit = fc.tuple(fc.noBias(fc.nat()), fc.nat(12), insertion);
  return fc
    .tuple(fc.constantFrom(...samples), fc.array(edit, { minLength: 1, maxLength: 5 }))
    .map(([sample, edits]) =>
      edits.reduce((text, [position, deleteCount, insertedText]) => {
        const index = position % (text.length + 1);
        return text.slice(0, index) + insertedText + text.slice(index + deleteCount);
      }, sample),
    );
}
