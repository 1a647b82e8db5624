import { DEFAULT_FONT } from '../../constants/fonts';
import { CAPTION_LINE_HEIGHT } from '../../constants/labels';
import { hasCaption } from '../../utils/codes/caption';
import { withoutScheme } from '../../utils/export/fileNames';
import { labelLayout } from '../../utils/labels/labelLayout';
import { describePayload } from '../../utils/payloads/contentTypes';
import { translation } from '../../utils/scene/matrix';
import { fitScene, groupNode, pathNode, rectPath } from '../../utils/scene/nodes';
import { textScene } from '../fonts/textScene';

/** Text is shaped this much larger and scaled down, since glyph paths are rounded. */
const TEXT_SCALE = 10;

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
  const type = { font: DEFAULT_FONT, size: size * TEXT_SCALE, lineHeight: CAPTION_LINE_HEIGHT };
  const shape = (shown) =>
    textScene({ ...type, text: shown, align, maxWidth: box.width * TEXT_SCALE });
  const fits = ({ height }) => Math.round(height / type.size / type.lineHeight) <= maxLines;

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

async function captionNode(text, caption) {
  const { box, align } = caption;
  const scene = await fittedText(text, caption);
  const size = { width: scene.width / TEXT_SCALE, height: scene.height / TEXT_SCALE };
  const matrix =
    align === 'left'
      ? translation(box.x, box.y + (box.height - size.height) / 2)
      : translation(box.x + (box.width - size.width) / 2, box.y);
  return groupNode([fitScene(scene, size)], { matrix });
}

/** One label, in millimetres. `entry` is `{ item, scene }`: a CodeItem and its code's scene. */
export async function labelScene({ item, scene }, { grid, caption: kind, hasOutlines }) {
  const { width, height } = grid;
  const text = captionOf(item, kind);
  const { codeBox, caption } = labelLayout(grid, scene, text !== undefined);
  const nodes = [fitScene(scene, codeBox)];
  if (caption) nodes.push(await captionNode(text, caption));
  if (hasOutlines) nodes.push(pathNode(rectPath(0, 0, width, height), { stroke: OUTLINE }));
  return { width, height, nodes };
}
