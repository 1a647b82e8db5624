import { create } from 'zustand';
import { UNDO_DEPTH } from '../constants/designer';
import { findLayer } from '../utils/canvas/edits';
import { WHOLE_CANVAS } from '../utils/canvas/viewport';

const CLOSED = {
  id: null,
  name: '',
  canvas: null,
  selectedId: null,
  toolId: null,
  past: [],
  future: [],
};

/** The open design. `past` and `future` hold `{ canvas, selectedId }`, the nearest last. */
export const useDesigner = create(() => CLOSED);

/**
 * What changes many times a second, apart from the design so that little has to listen: the
 * `gesture` in progress on a layer (see `beginGesture`), the camera, and the animation's frame.
 */
export const useLiveCanvas = create(() => ({
  gesture: null,
  camera: WHOLE_CANVAS,
  frame: 0,
  isPlaying: false,
}));

export const selectedLayerOf = ({ canvas, selectedId }) =>
  selectedId ? findLayer(canvas, selectedId) : undefined;

let openStep;

/** Ends the undo step that edits with one `step` name have been joining. */
export function endStep() {
  openStep = undefined;
}

export function openDesign(design) {
  endStep();
  useLiveCanvas.setState(useLiveCanvas.getInitialState());
  useDesigner.setState({ ...CLOSED, ...design });
}

export function selectLayer(selectedId) {
  if (selectedId === useDesigner.getState().selectedId) return;
  endStep();
  useDesigner.setState({ selectedId });
}

/** Opens a tool's panel or sheet, or with null closes it. */
export const openTool = (toolId) => useDesigner.setState({ toolId });

export const closeTool = () => openTool(null);

/** Selects a text or a code, and opens its words or content. */
export function editLayer({ id, type }) {
  selectLayer(id);
  openTool(`edit-${type}`);
}

export const renameDesign = (name) => useDesigner.setState({ name });

/**
 * Applies `change(canvas)` as one undo step. Edits in a row with the same `step` name, such as a
 * slider's, share a step. `select` is the layer to select afterwards, or null for none.
 */
export function editCanvas(change, { step, select } = {}) {
  const { canvas, selectedId, past } = useDesigner.getState();
  const next = change(canvas);
  if (next === canvas) return;
  const joins = step !== undefined && step === openStep;
  openStep = step;
  useDesigner.setState({
    canvas: next,
    selectedId: select === undefined ? selectedId : select,
    past: joins ? past : [...past, { canvas, selectedId }].slice(-UNDO_DEPTH),
    future: [],
  });
}

/** Applies a change that follows from the last edit, without an undo step of its own. */
export const amendCanvas = (change) =>
  useDesigner.setState(({ canvas }) => ({ canvas: change(canvas) }));

function travel(from, to) {
  const state = useDesigner.getState();
  if (state[from].length === 0) return;
  endStep();
  useDesigner.setState({
    ...state[from][state[from].length - 1],
    [from]: state[from].slice(0, -1),
    [to]: [...state[to], { canvas: state.canvas, selectedId: state.selectedId }],
  });
}

export const undo = () => travel('past', 'future');

export const redo = () => travel('future', 'past');
