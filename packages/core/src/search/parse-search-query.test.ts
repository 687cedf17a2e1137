import { parseSearchQuery } from './parse-search-query';

test('a keyword covers all 473 extensions, popular ones first', () => {
  const { names } = parseSearchQuery('WickerTea');
  expect(names).toHaveLength(473);
  expect(names.slice(0, 3)).toEqual(['wickertea.com', 'wickertea.net', 'wickertea.org']);
});

test.each([
  ['wickertea.shop', ['wickertea.shop', 'wickertea.com', 'wickertea.net']],
  ['https://www.WickerTea.net/about', ['wickertea.net', 'wickertea.com']],
  ['dunnockvale.co.uk', ['dunnockvale.co.uk', 'dunnockvale.com', 'dunnockvale.net']],
  [' wicker tea ', ['wickertea.com', 'wickertea.net']],
  ['möwenkrug', ['xn--mwenkrug-n4a.com', 'xn--mwenkrug-n4a.net']],
  ['oak.io\r\nelm.io ash.io,OAK.io;', ['oak.io', 'elm.io', 'ash.io']],
  ['oak, elm.io', ['elm.io', 'oak.com', 'oak.net']],
])('%j with .net and .com gives %j', (query, expectedNames) => {
  expect(parseSearchQuery(query, ['net', 'com']).names).toEqual(expectedNames);
});

test.each(['-bad-.com', '', ' , ', 'two words.com', 'a_b', 'oak.invalid', 'a'.repeat(64)])(
  '%j is invalid',
  (query) => {
    expect(parseSearchQuery(query)).toMatchObject({ ok: false, code: 'validation_failed' });
  },
);

test('an invalid entry of a list is reported and does not block the rest', () => {
  expect(parseSearchQuery('oak.io -bad-.com elm.io')).toMatchObject({
    names: ['oak.io', 'elm.io'],
    rejectedTerms: [{ input: '-bad-.com' }],
  });
});

test('a combination that is itself an extension is omitted', () => {
  expect(parseSearchQuery('co', ['uk', 'io']).names).toEqual(['co.io']);
});

test('the limit is 5,000 names after expansion', () => {
  const createKeywords = (count) => Array.from({ length: count }, (_, index) => `k${index}`).join();
  expect(parseSearchQuery(createKeywords(2500), ['com', 'net']).names).toHaveLength(5000);
  expect(parseSearchQuery(createKeywords(2501), ['com', 'net']).code).toBe('limit_exceeded');
  expect(parseSearchQuery(createKeywords(5001), ['com']).code).toBe('limit_exceeded');
});
