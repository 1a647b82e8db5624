import fc from 'fast-check';
import {
  draftOf,
  lineAt,
  withChecked,
  withEdit,
  withLineBreaks,
  wordsAround,
} from '../../../utils/text/draft';
import { plainText } from '../../../utils/text/plainText';
import { editBetween } from '../../../utils/text/textParts';
import { paragraphOf } from '../../support/recognizedLines';

const blocks = [
  paragraphOf(['The fe?ry leaves the har-', 'bour at seven', 'every m?rning.']),
  paragraphOf(['Thank you']),
];
const draft = draftOf([{ blocks }]);
const withText = (last, text) => withEdit(last, editBetween(last.text, text));
const textsOf = ({ text }, marks) => marks.map(({ start, end }) => text.slice(start, end));

test('pages of blocks and of plain text become one text, without the empty ones', () => {
  const { text, lines } = draftOf([{ text: ' Cover \n' }, { blocks: [] }, { blocks }]);
  expect(text).toBe('Cover\n\nThe fe?ry leaves the harbour at seven every m?rning.\n\nThank you');
  expect(lines.map((mark) => mark.pageIndex)).toEqual([2, 2, 2, 2]);
});

test('line breaks come and go, and marks stay on their text', () => {
  const broken = withLineBreaks(draft, true);
  expect(broken.text).toBe(plainText(blocks, { keepLineBreaks: true }));
  expect(textsOf(broken, broken.lines)).toEqual(textsOf(draft, draft.lines));
  expect(textsOf(broken, broken.doubts)).toEqual(['fe?ry', 'm?rning.']);
  expect(withLineBreaks(broken, false)).toEqual(draft);
});

test('correcting a word clears its mark alone, and survives the line-break switch', () => {
  const edited = withText(draft, draft.text.replace('fe?ry', 'new ferry'));
  expect(textsOf(edited, edited.doubts)).toEqual(['m?rning.']);
  expect(lineAt(edited, edited.text.indexOf('at seven')).line.text).toBe('bour at seven');
  expect(withLineBreaks(edited, true).text).toBe(
    'The new ferry leaves the har-\nbour at seven\nevery m?rning.\n\nThank you',
  );
});

test('a doubtful word is kept, replaced or removed, and the others stay marked', () => {
  const [first] = draft.doubts;
  expect(wordsAround(draft, first)).toEqual({
    before: 'The ',
    word: 'fe?ry',
    after: ' leaves the harbour at seven every …',
  });
  for (const [typed, start] of [
    ['fe?ry', 'The fe?ry leaves'],
    ['old ferry', 'The old ferry leaves'],
    ['', 'The leaves'],
  ]) {
    const checked = withChecked(draft, first, typed);
    expect(checked.text.slice(0, start.length)).toBe(start);
    expect(textsOf(checked, checked.doubts)).toEqual(['m?rning.']);
  }
});

test('the two halves of a hyphenated word are checked one by one', () => {
  const halves = draftOf([{ blocks: [paragraphOf(['the h?r-', 'bo?r wall'])] }]);
  const checked = withChecked(halves, halves.doubts[0], 'har');
  expect(textsOf(checked, checked.doubts)).toEqual(['bo?r']);
  expect(withLineBreaks(checked, true).text).toBe('the har-\nbo?r wall');
});

test('after any edits, the switch changes nothing but breaks, and can be undone', () => {
  const edit = fc.tuple(fc.nat(80), fc.nat(12), fc.string({ maxLength: 6 }), fc.boolean());
  fc.assert(
    fc.property(fc.array(edit, { maxLength: 8 }), (edits) => {
      const edited = edits.reduce((last, [at, removed, typed, keeps]) => {
        const text = last.text.slice(0, at) + typed + last.text.slice(at + removed);
        return withLineBreaks(withText(last, text), keeps);
      }, draft);
      const switched = withLineBreaks(edited, !edited.keepsLineBreaks);
      expect(switched.text.replace(/[\s-]/g, '')).toBe(edited.text.replace(/[\s-]/g, ''));
      expect(withLineBreaks(switched, edited.keepsLineBreaks).text).toBe(edited.text);
      expect(textsOf(switched, switched.doubts)).toEqual(
        switched.doubts.map(({ word }) => word.text),
      );
    }),
    { numRuns: 1000 },
  );
});
