import { linkWarnings, openableLink } from '../payloads/links';
import { parsePayload } from '../payloads/parsePayload';

/** The link that a scan may open without a tap: a web link with nothing to warn about. */
export function autoOpenLink(payload) {
  const { type, url } = parsePayload(payload);
  return type === 'url' && linkWarnings(url).length === 0 ? openableLink(url) : undefined;
}
