import fc from 'fast-check';
import { CONTENT_TYPES, parsePayload } from '../../../utils/payloads/contentTypes';
import { hostOf, linkWarnings } from '../../../utils/payloads/links';
import { autoOpenLink } from '../../../utils/scanning/autoOpen';

function actionsOf(payload, platform = 'android') {
  const content = parsePayload(payload);
  return CONTENT_TYPES[content.type].actions(content, platform, payload);
}

test.each([
  ['https://bank.example@example.com', 'example.com', /before the @/],
  ['https://bank.example:1@x@example.com/', 'example.com', /before the @/],
  ['https://example.com\\@bank.example', 'example.com', /unusual way/],
  ['https://%65xample.com', 'example.com', /unusual way/],
  ['https://XN--bnk-qla.example', 'xn--bnk-qla.example', /international letters/],
  ['https://b\u0430nk.example', 'b\u0430nk.example', /international letters/],
  ['https://example.com/\u202Efdp.exe', 'example.com', /hidden characters/],
])('%s shows its real host, is flagged and never opens by itself', (url, host, warning) => {
  expect(parsePayload(url)).toMatchObject({ type: 'url', host });
  expect(actionsOf(url)[0].warnings.join()).toMatch(warning);
  expect(autoOpenLink(url)).toBeUndefined();
});

test('the host of an unflagged link is the one that a browser opens', () => {
  const pieces = fc.constantFrom(...'@:/\\?#.%[]\t', 'a', 'b.example', '%2f', '。', ':80');
  fc.assert(
    fc.property(fc.string({ unit: pieces }), (rest) => {
      const url = `https://a${rest}`;
      fc.pre(Boolean(hostOf(url)) && linkWarnings(url).length === 0 && URL.canParse(url));
      expect(hostOf(url)).toBe(new URL(url).hostname);
    }),
    { numRuns: 1000 },
  );
});

test('only a plain web link opens by itself', () => {
  expect(autoOpenLink('HTTPS://EXAMPLE.COM/MENU\n')).toBe('https://EXAMPLE.COM/MENU');
  const others = ['tel:5550100', 'sms:5550100', 'mailto:a@example.com', 'geo:1,2', 'QE1:AAAA'];
  for (const payload of [...others, 'www.example.com', 'intent://example.com']) {
    expect(autoOpenLink(payload)).toBeUndefined();
  }
});

test('an address with no scheme is text that can be opened as a link', () => {
  expect(actionsOf('www.example.com')).toMatchObject([
    { label: 'Open as link', open: 'https://www.example.com' },
  ]);
  expect(['3.14', 'javascript:alert(1)', 'See example.com'].flatMap((t) => actionsOf(t))).toEqual(
    [],
  );
});

test('a contact’s website opens only if it is a web link', () => {
  const opened = (url) => actionsOf(`MECARD:N:Ada;URL:${url};;`).flatMap(({ open }) => open ?? []);
  expect(opened('example.com')).toEqual(['https://example.com']);
  expect(opened('javascript:alert(1)')).toEqual([]);
});

test('text stays text in the links that are handed to other apps', () => {
  expect(actionsOf('mailto:a@example.com?bcc=b@example.com&subject=A%26body%3DB')[0].open).toBe(
    'mailto:a@example.com?subject=A%26body%3DB',
  );
  expect(actionsOf('SMSTO:555:Tea & cake?')[0].open).toBe('sms:555?body=Tea%20%26%20cake%3F');
});

test('iOS gets the links that its own apps take', () => {
  expect(actionsOf('SMSTO:555:Hi', 'ios')[0].open).toBe('sms:555&body=Hi');
  expect(actionsOf('geo:1.5,-2', 'ios')[0].open).toBe('maps://?ll=1.5,-2&q=1.5%2C-2');
  expect(actionsOf('geo:1.5,-2')[0].open).toBe('geo:1.5,-2');
});
