import { PDFBool, PDFString, concatTransformationMatrix, drawObject } from 'pdf-lib';
import { overlaps } from '../../../utils/pdf/pageBoxes';
import { READ_ONLY } from './FormCollector';
import { dictAt, dictsAt, freeName, listAt, name, numbersAt, textAt, valueAt } from './objects';

const PUSH_BUTTON = 1 << 16;
const [PRINTED, FIXED, LOCKED] = [1 << 2, 1 << 6, 1 << 7];
const ICON_ONLY = 1;
const COVER_NOTHING = ['Link', 'Popup'].map(name);

const kindOf = (annotation) => valueAt(annotation, 'Subtype');

/** The list is made anew, since pages can share one. */
const append = (dict, key, item) =>
  dict.set(name(key), dict.context.obj([...listAt(dict, key), item]));

function buttonShowing(look, form) {
  const taken = new Set(dictsAt(form, 'Fields').map((field) => textAt(field, 'T')));
  return {
    Subtype: 'Widget',
    FT: 'Btn',
    Ff: PUSH_BUTTON | READ_ONLY,
    T: PDFString.of(freeName('Stamp', (title) => taken.has(title))),
    MK: { I: look, TP: ICON_ONLY },
  };
}

/**
 * Viewers draw annotations over the page. Where one meets `box`, this repeats the stamp, the form
 * `art` under `matrix`, as the page's last annotation. The page keeps its own copy, so the stamp
 * stays where annotations are hidden or removed.
 */
export function raiseStamp({ doc, ref: pageRef, node }, { art, matrix, box }) {
  const covers = dictsAt(node, 'Annots').filter(
    (cover) => !COVER_NOTHING.includes(kindOf(cover)) && overlaps(numbersAt(cover, 'Rect'), box),
  );
  if (covers.length === 0) return;

  const { context, catalog } = doc;
  const look = context.register(
    context.formXObject([concatTransformationMatrix(...matrix), drawObject('Art')], {
      BBox: box,
      Resources: { XObject: { Art: art } },
    }),
  );
  function annotate(entries) {
    const common = { Type: 'Annot', P: pageRef, Rect: box, Border: [0, 0, 0], AP: { N: look } };
    const ref = context.register(context.obj({ ...common, ...entries }));
    append(node, 'Annots', ref);
    return ref;
  }

  const form = dictAt(catalog, 'AcroForm');
  // Most viewers draw fields after all other annotations, so only a field can be above one.
  const isUnderField = covers.some((cover) => kindOf(cover) === name('Widget'));
  if (isUnderField) {
    const button = annotate({ ...buttonShowing(look, form), F: PRINTED | LOCKED });
    if (form) append(form, 'Fields', button);
  }
  // poppler keeps to the list's order, and blanks a button when the form asks to be drawn anew.
  if (!isUnderField || valueAt(form, 'NeedAppearances') === PDFBool.True) {
    annotate({ Subtype: 'Stamp', F: PRINTED | FIXED | LOCKED });
  }
}
