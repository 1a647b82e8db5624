import { INVOICE_PAGE } from '../../constants/invoices';
import { inksFor } from '../../utils/invoices/inks';
import { printedText } from '../../utils/invoices/printedText';
import { imageNode } from '../../utils/scene/nodes';
import { checkpoint } from '../../utils/tasks';
import { loadImage, withImage } from '../pixels/pixels';
import {
  figure,
  inset,
  lowered,
  padded,
  part,
  picture,
  space,
  stack,
  text,
  textLines,
  textWidth,
  together,
} from './blocks';
import { INVOICE_LAYOUTS } from './layouts/layouts';
import { caption, pairs } from './layouts/parts';

const { width: PAGE_WIDTH, height: PAGE_HEIGHT, margin: MARGIN } = INVOICE_PAGE;
const PAGE = { x: 0, width: PAGE_WIDTH };
const CONTENT = inset(PAGE, MARGIN);
const CONTENT_BOTTOM = PAGE_HEIGHT - MARGIN - 16;
const FIGURE_WIDTHS = { least: [28, 58, 64], most: [70, 100, 120], gap: 16 };
// A code's scene has one unit a module, and 1.25 pt is 0.44 mm: large enough for an office printer.
const CODE = { width: 170, height: 96, leastModule: 1.25 };

const logoScene = (location) =>
  withImage(loadImage(location), (image) => {
    const size = { width: image.width(), height: image.height() };
    return { ...size, nodes: [imageNode(location, size)] };
  });

/** The figures' columns are as wide as their longest entry, and the description takes the rest. */
async function tableColumns(rows, { type }) {
  const columns = [];
  let right = CONTENT.x + CONTENT.width;
  for (const index of [2, 1, 0]) {
    const longest = rows
      .map((row) => row[index + 1])
      .reduce((a, b) => (b.length > a.length ? b : a));
    const { least, most, gap } = FIGURE_WIDTHS;
    const needed = await textWidth(longest, type.figures);
    const width = Math.min(Math.max(needed, least[index]), most[index]) + gap + 4;
    right -= width;
    columns.unshift({ x: right, width });
  }
  return [{ x: CONTENT.x, width: right - CONTENT.x }, ...columns];
}

async function tableCells([description, ...figures], columns, padding, textStyle, figureStyle) {
  const [first, ...others] = columns.map((column) => inset(column, padding));
  const cells = [await text(description || '–', first, textStyle)];
  for (const [index, content] of figures.entries()) {
    cells.push(await figure(content, others[index], { ...figureStyle, align: 'right' }));
  }
  return together(...cells);
}

/** The totals, with the code beside them, or below if it needs the whole width. */
async function closing({ sums, total }, code, look) {
  const column = part(CONTENT, 0.54, 1);
  const rows = await pairs(sums, inset(column, look.cellPadding), look.type, 5);
  const totals = stack([rows, await look.total(total, column)], 8);
  if (!code) return totals;
  const scale = Math.max(
    Math.min(CODE.width / code.width, CODE.height / code.height),
    CODE.leastModule,
  );
  const drawn = picture(code, CONTENT, Math.min(code.height * scale, CONTENT.width));
  const fitsBeside = code.width * scale <= CONTENT.width / 2;
  return fitsBeside ? together(drawn, totals) : stack([totals, drawn], 16);
}

async function noteLines(notes, { type }) {
  const [first, ...rest] = await textLines(notes, CONTENT, type.muted);
  if (!first) return [];
  return [padded(stack([await caption('Notes', CONTENT, type), first], 4), 22, 0), ...rest];
}

/** Pours `{ block, above? }`s into pages. `above` is repeated over a block that starts a page. */
function paginate(flow) {
  const pages = [space(0)];
  for (const { block, above } of flow) {
    if (pages[pages.length - 1].height + block.height > CONTENT_BOTTOM) {
      pages.push(stack([space(MARGIN), above]));
    }
    pages.push(stack([pages.pop(), block]));
  }
  return pages;
}

/** Lays an invoice out on A4 pages, each a block. A draft shows `currentSeller`. */
export async function invoicePages(invoice, currentSeller, task) {
  const seller = invoice.snapshot.seller ?? currentSeller;
  const words = printedText(invoice, seller);
  const look = INVOICE_LAYOUTS[invoice.layout](inksFor(invoice.accent), {
    page: PAGE,
    content: CONTENT,
  });
  const { type, cellPadding } = look;
  const columns = await tableColumns(words.rows, look);
  const headings = words.headings.map((heading) => heading.toUpperCase());
  const head = look.tableHead(
    await tableCells(headings, columns, cellPadding, type.label, type.label),
    columns,
  );

  const rows = [];
  for (const [index, row] of words.rows.entries()) {
    await checkpoint(task, index / words.rows.length);
    const cells = await tableCells(row, columns, cellPadding, type.body, type.figures);
    rows.push(look.tableRow(cells, columns, index));
  }
  // The last line stays with the totals, so that they never stand alone on a page.
  rows.push(stack([rows.pop(), await closing(words, invoice.snapshot.code, look)], 14));

  const logo = seller.logoUri ? await logoScene(seller.logoUri) : null;
  const pages = paginate([
    { block: padded(await look.heading(words, logo), 0, 22) },
    { block: stack([head, rows[0]]) },
    ...rows.slice(1).map((block) => ({ block, above: head })),
    ...(await noteLines(words.notes, look)).map((block) => ({ block })),
  ]);

  const small = { ...type.muted, size: 8 };
  const footer = async (number) =>
    together(
      await text(words.title, CONTENT, small),
      await text(`Page ${number} of ${pages.length}`, CONTENT, { ...small, align: 'right' }),
    );
  return Promise.all(
    pages.map(async (page, index) =>
      together(page, lowered(await footer(index + 1), PAGE_HEIGHT - MARGIN)),
    ),
  );
}
