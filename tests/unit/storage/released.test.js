import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { decrypt } from '../../../services/cipher/cipher';
import { readCanvas } from '../../../services/design/canvasFiles';
import { canvasScene } from '../../../services/design/canvasScene';
import * as files from '../../../services/files/files';
import { tidyFiles } from '../../../services/files/tidyFiles';
import { invoicePages } from '../../../services/invoices/invoicePages';
import { pageScene } from '../../../services/invoices/pageScene';
import { openBackup, restoreBackup } from '../../../stores/backupActions';
import { codes } from '../../../stores/codes';
import { designs } from '../../../stores/designs';
import { nextInvoiceNumber } from '../../../stores/invoiceActions';
import { invoices } from '../../../stores/invoices';
import { useNotices } from '../../../stores/notices';
import { SAVED_COLLECTIONS, loadCollections } from '../../../stores/savedCollections';
import { sellerProfile } from '../../../stores/sellerProfile';
import { loadTemplate } from '../../../stores/templateActions';
import { templates } from '../../../stores/templates';
import { codeScene } from '../../../utils/codes/codeScene';
import { totalsOf } from '../../../utils/invoices/totals';
import { freshStart } from '../../support/freshStart';

// Written by release 1.0.0 itself. These files never change: a new format gets a folder of its own.
const RELEASE = join(__dirname, '../../fixtures/1.0.0');
const RECORDS = JSON.parse(readFileSync(join(RELEASE, 'records.json'), 'utf8'));
const MEDIA = readdirSync(join(RELEASE, 'media'));

const stored = (key) => JSON.parse(RECORDS[`${key}.json`]);

async function updateOverIt() {
  for (const [name, text] of Object.entries(RECORDS)) await files.write(`records/${name}`, text);
  for (const name of MEDIA) await files.copy(join(RELEASE, 'media', name), `media/${name}`);
  await loadCollections();
}

const restoreIt = async () => restoreBackup(await openBackup(join(RELEASE, 'backup.jsonl')));

describe.each([
  ['the files', updateOverIt],
  ['a backup', restoreIt],
])('%s of release 1.0.0', (_name, open) => {
  beforeAll(async () => {
    await freshStart();
    await open();
    const sweep = await tidyFiles();
    await sweep();
  });

  test('every record loads with every field', () => {
    const released = SAVED_COLLECTIONS.filter(({ key }) => `${key}.json` in RECORDS);
    expect(released).toHaveLength(13);
    for (const { key, all } of released) expect(all()).toMatchObject(stored(key).items);
    expect(useNotices.getState()).toEqual({});
  });

  test('every picture and PDF is there, byte for byte', async () => {
    for (const name of MEDIA) {
      const bytes = Buffer.from(await files.readBytes(`media/${name}`));
      expect(bytes.equals(readFileSync(join(RELEASE, 'media', name)))).toBe(true);
    }
  });

  test('the design and the templates open, and every layer draws', async () => {
    const [{ id }] = designs.all();
    const canvas = await readCanvas(id);
    expect(canvas).toMatchObject(stored(`canvas-${id}`).canvas);
    const [, ...layers] = (await canvasScene(canvas)).nodes;
    expect(layers).toHaveLength(canvas.layers.filter((layer) => !layer.hidden).length);

    const own = await loadTemplate(templates.all()[0].id);
    expect(own.canvas).toMatchObject(stored('templates').items[0].canvas);
    const { templateId } = codes.all().find((code) => code.templateId);
    expect((await loadTemplate(templateId)).id).toBe(templateId);
  });

  test('every code draws, and the encrypted one decrypts', async () => {
    for (const code of codes.all()) expect((await codeScene(code)).nodes).not.toHaveLength(0);
    const { payload } = codes.all().find((code) => code.encrypted);
    expect(await decrypt(payload, 'secret1')).toBe('Чай 茶 🍵');
  });

  test('the invoices keep their totals and print, and the numbering goes on', async () => {
    const totals = invoices.all().map((invoice) => [invoice.number, totalsOf(invoice).total]);
    expect(totals).toEqual([
      ['', '28.05'],
      ['00002', '28.05'],
      ['00001', '4956'],
    ]);
    for (const invoice of invoices.all()) {
      const [page] = await invoicePages(invoice, sellerProfile.get());
      expect(JSON.stringify(await pageScene(page))).toContain(sellerProfile.get().logoUri);
    }
    expect(nextInvoiceNumber()).toBe(3);
  });
});
