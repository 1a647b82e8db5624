import { compose, invert, scaleOf, scaling, transformPoint, translation } from '../scene/matrix';
import { findCodes, groupNode } from '../scene/nodes';

const EPSILON = 1e-6;

/** How much a code inside a design may grow or shrink to reach whole pixels. */
const MAX_NUDGE = 0.03;

/** `size` on the long side, with the scene's shape. */
export function pixelSize(scene, size) {
  const scale = size / Math.max(scene.width, scene.height);
  const side = (length) => Math.max(1, Math.round(length * scale));
  return { width: side(scene.width), height: side(scene.height) };
}

/** Upright or turned by quarters, and not stretched. */
function followsGrid([a, b, c, d]) {
  const [p, q, r, s] = [a, b, c, d].map(Math.abs);
  return Math.min(p, q) < EPSILON && Math.abs(p - s) < EPSILON && Math.abs(q - r) < EPSILON;
}

/** A matrix that keeps the code's centre, with `modulePixels` a module and its corner on a pixel. */
function onGrid(code, matrix, modulePixels) {
  const growth = modulePixels / (code.moduleSize * scaleOf(matrix));
  const [x, y] = transformPoint(matrix, [code.width / 2, code.height / 2]);
  const grown = compose(translation(x, y), scaling(growth), translation(-x, -y), matrix);
  return [...grown.slice(0, 4), Math.round(grown[4]), Math.round(grown[5])];
}

function nudgeCodes(node, parentMatrix) {
  if (!node.children) return node;
  const matrix = node.matrix ? compose(parentMatrix, node.matrix) : parentMatrix;
  if (!node.code) {
    return { ...node, children: node.children.map((child) => nudgeCodes(child, matrix)) };
  }
  const modulePixels = node.code.moduleSize * scaleOf(matrix);
  const whole = Math.round(modulePixels);
  const isNear = whole > 0 && Math.abs(whole / modulePixels - 1) <= MAX_NUDGE;
  if (!isNear || !followsGrid(matrix)) return node;
  return { ...node, matrix: compose(invert(parentMatrix), onGrid(node.code, matrix, whole)) };
}

/** The code, if the scene is nothing but one code. */
function loneCode(scene) {
  const [code, another] = findCodes(scene);
  const isAlone =
    code &&
    !another &&
    scene.nodes.every((node) => node.isBackground || node.code) &&
    Math.abs(code.width * code.matrix[0] - scene.width) < EPSILON;
  return isAlone ? code : undefined;
}

/**
 * The scene measured in pixels, `size` on its long side, with modules on whole pixels so that
 * their edges stay hard. A lone code shrinks to the next whole module and its margin takes the
 * rest. A code inside a design moves only if the change is too small to see.
 */
export function onPixelGrid(scene, size) {
  const { width, height } = pixelSize(scene, size);
  const evenly = scaling(size / Math.max(scene.width, scene.height));
  const toEdges = scaling(width / scene.width, height / scene.height);
  const code = loneCode(scene);

  function place(node) {
    if (node.isBackground) return groupNode([node], { matrix: toEdges });
    if (!code) return groupNode([nudgeCodes(node, evenly)], { matrix: evenly });
    const matrix = compose(evenly, code.matrix);
    const whole = Math.floor(code.moduleSize * scaleOf(matrix) + EPSILON);
    return { ...node, matrix: whole > 0 ? onGrid(code, matrix, whole) : matrix };
  }

  return { width, height, nodes: scene.nodes.map(place) };
}
