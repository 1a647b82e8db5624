import { splitOnce, splitUnescaped } from './escapes';

// WIFI:, MECARD: and MATMSG: share one syntax: `TAG:value;TAG:value;;` with backslash escapes.

export const escapeValue = (value) => value.replace(/[\\;,:"]/g, '\\$&');

export const unescapeValue = (value) => value.replace(/\\([\\;,:"])/g, '$1');

export function readTaggedFields(body) {
  const pairs = splitUnescaped(body.replace(/[\r\n]$|\r\n$/, ''), ';').map((field) =>
    splitOnce(field, ':'),
  );
  const escaped = (tag) =>
    pairs.filter(([name]) => name.trim().toUpperCase() === tag).map(([, value]) => value);
  return {
    firstEscaped: (tag) => escaped(tag)[0] ?? '',
    first: (tag) => unescapeValue(escaped(tag)[0] ?? ''),
    all: (tag) => escaped(tag).map(unescapeValue).filter(Boolean),
  };
}
