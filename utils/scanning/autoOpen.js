import { parsePayload } from '../payloads/contentTypes';
import { linkWarnings, openableLink } from '../payloads/links';

/** The link that a scan may open without a tap: a web link with nothing to warn about. */
export function autoOpenLink(payload) {
  const { type, url } = parsePayload(payload);
  return type === 'url' && linkWarnings(url).length === 0 ? openableLink(url) : undefined;
}
