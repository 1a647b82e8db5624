import { newId } from '../services/random';
import { qrOverflow } from '../utils/codes/qrCapacity';
import { pruneHistory, withoutHistory } from '../utils/library/history';
import { parsePayload } from '../utils/payloads/contentTypes';
import { DEFAULT_STYLE } from '../utils/records/codeItem';
import { now } from '../utils/records/fields';
import { codes } from './codes';
import { invoices } from './invoices';

const idsOnInvoices = () => new Set(invoices.all().map((invoice) => invoice.codeItemId));

function contentOf(format, payload) {
  const contentType = parsePayload(payload).type;
  const kind = format === 'qr' ? 'qr' : 'barcode';
  return { kind, format, payload, contentType, encrypted: contentType === 'encrypted' };
}

const freshRecord = () => ({ id: newId(), favorite: false, style: {}, createdAt: now() });

/** Adds a scan to the history, and returns its CodeItem. */
export function recordScan({ format, text }) {
  // A dense code may only be drawn again at a lower level.
  const ecLevel = format === 'qr' ? qrOverflow(text, DEFAULT_STYLE)?.level : undefined;
  const scan = codes.put({
    ...freshRecord(),
    ...contentOf(format, text),
    style: { ecLevel: ecLevel ?? DEFAULT_STYLE.ecLevel },
    source: 'scanned',
    saved: false,
    updatedAt: now(),
  });
  codes.replace(pruneHistory(codes.all(), idsOnInvoices()));
  return scan;
}

/** Saves a new code, or with `id` the changes to one. Await `codes.flush()` before saying so. */
export function saveCode({ id, format, payload, ...details }) {
  const existing = codes.find(id) ?? { ...freshRecord(), source: 'created' };
  return codes.put({
    ...existing,
    ...details,
    ...contentOf(format, payload),
    saved: true,
    updatedAt: now(),
  });
}

/** Keeps a scan in the Library, where pruning and "clear history" spare it. */
export const keepScan = (id) => codes.update(id, { saved: true, updatedAt: now() });

export const duplicateCode = ({ format, payload, style, name, templateId, folderId }) =>
  saveCode({ format, payload, style, templateId, folderId, name: name && `${name} copy` });

export const toggleFavorite = ({ id, favorite }) => codes.update(id, { favorite: !favorite });

export const clearHistory = () => codes.replace(withoutHistory(codes.all(), idsOnInvoices()));
