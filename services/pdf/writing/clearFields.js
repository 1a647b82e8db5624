import { overlaps } from '../../../utils/pdf/pageBoxes';
import { READ_ONLY, fieldChain, flagsOf } from './FormCollector';
import { dictAt, listAt, name, numbersAt, textAt, valueAt } from './objects';

const WRITTEN_IN = ['Tx', 'Sig'].map(name);

const isReadOnly = (field) => flagsOf(field) & READ_ONLY;

/**
 * Viewers draw form fields over the page, so an empty one's background would hide a signature put
 * in it. This makes those that meet `box` transparent. They can still be filled in.
 */
export function clearEmptyFields(page, box) {
  for (const ref of listAt(page, 'Annots')) {
    const chain = fieldChain(page.context, ref).map(({ dict }) => dict);
    const [widget] = chain;
    const isWrittenIn = chain.some((field) => WRITTEN_IN.includes(valueAt(field, 'FT')));
    const isFilled = chain.some((field) => textAt(field, 'V') ?? valueAt(field, 'V'));
    if (
      !isWrittenIn ||
      isFilled ||
      chain.some(isReadOnly) ||
      !overlaps(numbersAt(widget, 'Rect'), box)
    )
      continue;
    widget.delete(name('AP'));
    dictAt(widget, 'MK')?.delete(name('BG'));
  }
}
