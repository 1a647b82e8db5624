import { DEFAULT_FONT } from '../../constants/fonts';
import { CAPTION_LINE_HEIGHT } from '../../constants/labels';
import { hasCaption } from '../../utils/codes/caption';
import { withoutScheme } from '../../utils/export/fileNames';
import { labelLayout } from '../../utils/labels/labelLayout';
import { describePayload } from '../../utils/payloads/contentTypes';
import { fitScene, pathNode, rectPath } from '../../utils/scene/nodes';
import { layOutText, runNodes } from '../fonts/textScene';

const OUTLINE = { color: '#B0B0B0', width: 0.2 };

/** Content goes through `describePayload`, so no password is printed in the clear. */
export const contentLine = (payload) => withoutScheme(describePayload(payload));

/** Undefined for no caption, and where it would repeat what is printed under the bars. */
export function captionOf({ name, format, payload, style }, kind) {
  if (kind === 'none') return undefined;
  if (kind === 'name' && name) return name;
  const showsContent = format !== 'qr' && style?.showText !== false && hasCaption(format, payload);
  return showsContent ? undefined : contentLine(payload);
}

/** The text in at most `maxLines` lines, cut short with an ellipsis if it needs more. */
async function fittedText(text, { box, size, align, maxLines }) {
  const type = { font: DEFAULT_FONT, size, lineHeight: CAPTION_LINE_HEIGHT };
  const shape = (shown) => layOutText({ ...type, text: shown, align, maxWidth: box.width });
  const fits = ({ height }) => Math.round(height / size / CAPTION_LINE_HEIGHT) <= maxLines;

  const whole = await shape(text);
  if (fits(whole)) return whole;
  const characters = [...text];
  const cut = (length) => shape(`${characters.slice(0, length).join('').trimEnd()}…`);
  let [fitting, tooLong] = [0, characters.length];
  while (tooLong - fitting > 1) {
    const length = Math.floor((fitting + tooLong) / 2);
    if (fits(await cut(length))) fitting = length;
    else tooLong = length;
  }
  return cut(fitting);
}

async function captionRuns(text, caption) {
  const { box, align } = caption;
  const { width, height, runs } = await fittedText(text, caption);
  const [left, top] =
    align === 'left'
      ? [box.x, box.y + (box.height - height) / 2]
      : [box.x + (box.width - width) / 2, box.y];
  return runs.map((placed) => ({ ...placed, x: left + placed.x, y: top + placed.y }));
}

/**
 * One label, in millimetres: its `artwork` scene, and the `runs` of its caption that a font can
 * draw. `entry` is `{ item, scene }`: a CodeItem and its code's scene.
 */
export async function labelParts({ item, scene }, { grid, caption: kind, hasOutlines }) {
  const { width, height } = grid;
  const text = captionOf(item, kind);
  const { codeBox, caption } = labelLayout(grid, scene, text !== undefined);
  const runs = caption ? await captionRuns(text, caption) : [];
  const nodes = [
    fitScene(scene, codeBox),
    ...(await runNodes(runs.filter(({ run }) => !run.face))),
  ];
  if (hasOutlines) nodes.push(pathNode(rectPath(0, 0, width, height), { stroke: OUTLINE }));
  return { artwork: { width, height, nodes }, runs: runs.filter(({ run }) => run.face) };
}

/** The whole label as one scene. */
export async function labelScene(entry, sheet) {
  const { artwork, runs } = await labelParts(entry, sheet);
  return { ...artwork, nodes: [...artwork.nodes, ...(await runNodes(runs))] };
}
