import { onStorageDamage } from '../services/storage/storage';
import { codes } from './codes';
import { designs } from './designs';
import { folders } from './folders';
import { inventory } from './inventory';
import { invoiceEdits } from './invoiceEdits';
import { invoices } from './invoices';
import { notes } from './notes';
import { raiseNotice } from './notices';
import { palette } from './palette';
import { pdfDocs } from './pdfDocs';
import { scanSessions } from './scanSessions';
import { sellerProfile } from './sellerProfile';
import { settings } from './settings';
import { signatures } from './signatures';
import { templates } from './templates';

export const SAVED_COLLECTIONS = [
  settings,
  codes,
  folders,
  palette,
  designs,
  templates,
  signatures,
  pdfDocs,
  scanSessions,
  notes,
  inventory,
  invoices,
  invoiceEdits,
  sellerProfile,
];

onStorageDamage((key, { recovered }) => {
  const label = SAVED_COLLECTIONS.find((collection) => collection.key === key)?.label ?? 'A design';
  const message = recovered
    ? `${label}: a damaged file was set aside, and its last good copy is in use.`
    : `${label}: a damaged file could not be read. It was set aside, not deleted.`;
  raiseNotice(key, { message });
});

export const loadCollections = () => Promise.all(SAVED_COLLECTIONS.map(({ load }) => load()));

export const flushCollections = () => Promise.all(SAVED_COLLECTIONS.map(({ flush }) => flush()));
