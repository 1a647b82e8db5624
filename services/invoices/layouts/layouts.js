import { classic } from './classic';
import { minimal } from './minimal';
import { modern } from './modern';

/**
 * A layout is `(ink, { page, content }) => look`. The look gives text styles (`type`), a
 * `cellPadding`, and the blocks in which layouts differ: `heading`, `tableHead`, `tableRow`, `total`.
 */
export const INVOICE_LAYOUTS = { classic, modern, minimal };
