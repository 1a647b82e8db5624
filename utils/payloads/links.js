import { percentDecode } from './escapes';

// Browsers end the authority at a backslash too.
const WEB_LINK = /^https?:\/\/([^/\\?#]+)/i;
const HOST_AND_PORT = /^(\[[0-9a-f:.]+\]|[^:<>[\]^|"]+)(?::\d{0,5})?$/i;
const BARE_ADDRESS = /^(?:[^\s.:/\\@?#]+\.)+[a-z][a-z0-9-]+(?::\d+)?(?:[/?#]\S*)?$/i;
const SPACE_OR_CONTROL = /[\s\u0000-\u001F\u007F]/;

const HIDDEN_CHARACTERS = /[\u061C\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069]/g;

/** Copied numbers and addresses often come wrapped in invisible direction marks. */
export const withoutHidden = (text) => text.replace(HIDDEN_CHARACTERS, '');

/** Text with the invisible characters that can reorder it spelt out, as in `[U+202E]`. */
export const revealHidden = (text) =>
  text.replace(
    HIDDEN_CHARACTERS,
    (character) => `[U+${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}]`,
  );

/** The host that an http(s) link really opens, or undefined when the text is no such link. */
export function hostOf(text) {
  const authority = WEB_LINK.exec(text)?.[1];
  if (!authority || SPACE_OR_CONTROL.test(text)) return undefined;
  const host = HOST_AND_PORT.exec(authority.slice(authority.lastIndexOf('@') + 1))?.[1];
  return host && percentDecode(host).toLowerCase();
}

/** `example.com/menu` with https:// before it. Text that has a scheme is left as it is. */
export const withScheme = (text) =>
  !text || /^[a-z][a-z0-9+.-]*:(?!\d+(?:[/?#]|$))/i.test(text) ? text : `https://${text}`;

/** The link that text such as `www.example.com` would be, or undefined. */
export function linkFromBareAddress(text) {
  const link = `https://${text.trim()}`;
  return BARE_ADDRESS.test(text.trim()) && hostOf(link) ? link : undefined;
}

const DISGUISES = [
  {
    applies: ({ authority }) => authority.includes('@'),
    warning: (host) => `The part before the @ is not the site. This link opens ${host}.`,
  },
  {
    applies: ({ host }) => /(^|\.)xn--|[^\u0021-\u007E]/.test(host),
    warning: () => 'The site’s name has international letters, which can imitate another name.',
  },
  {
    applies: ({ url }) => revealHidden(url) !== url,
    warning: () => 'This link has hidden characters that can change how it reads.',
  },
  {
    applies: ({ url, authority }) => authority.includes('%') || /^[^/]*\/\/[^/?#]*\\/.test(url),
    warning: (host) => `The site’s name is written in an unusual way. It reads as ${host}.`,
  },
];

/** Why an http(s) link may not be what it seems: one sentence a reason. */
export function linkWarnings(url) {
  const link = { url, host: hostOf(url), authority: WEB_LINK.exec(url)[1] };
  return DISGUISES.filter(({ applies }) => applies(link)).map(({ warning }) =>
    warning(revealHidden(link.host)),
  );
}

/** Android matches schemes by case, so `HTTPS://…` would find no browser. */
export const openableLink = (url) => url.replace(/^https?/i, (scheme) => scheme.toLowerCase());
