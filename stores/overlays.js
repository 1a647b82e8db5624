import { create } from 'zustand';
import { AppError } from '../utils/AppError';
import { isCancelled } from '../utils/tasks';

/** What floats over the screens: one toast, a queue of dialogs, and the busy card. */
export const useOverlays = create(() => ({
  toast: null,
  dialogs: [],
  busy: null,
  hosts: [],
  floors: [],
}));

let lastId = 0;

/** `toast` is a title, or `{ title, detail?, tone?, icon?, atTop?, action?: { label, onPress } }`. */
export function showToast(toast) {
  const content = typeof toast === 'string' ? { title: toast } : toast;
  useOverlays.setState({ toast: { tone: 'success', ...content, id: (lastId += 1) } });
}

export const hideToast = () => useOverlays.setState({ toast: null });

/** Keeps toasts more than `height` over the bottom of the window, until the returned function is called. */
export function raiseToasts(height) {
  const floor = { height };
  useOverlays.setState(({ floors }) => ({ floors: [...floors, floor] }));
  return () =>
    useOverlays.setState(({ floors }) => ({ floors: floors.filter((other) => other !== floor) }));
}

export const showUndoToast = (title, undo, detail) =>
  showToast({
    title,
    detail,
    tone: 'muted',
    icon: 'trash',
    action: { label: 'Undo', onPress: undo },
  });

/** Whether a dialog or the busy card blocks the screen. */
export const useIsCovered = () =>
  useOverlays(({ dialogs, busy }) => dialogs.length > 0 || Boolean(busy));

/** What Back does: it dismisses the dialog or cancels the work in front, or else calls `otherwise`. */
export function backOut(otherwise) {
  const { dialogs, busy } = useOverlays.getState();
  if (dialogs[0]) dialogs[0].close(null);
  else if (busy) busy.cancel?.();
  else otherwise();
}

function openDialog(content) {
  return new Promise((resolve) => {
    const id = (lastId += 1);
    const close = (value) => {
      useOverlays.setState(({ dialogs }) => ({ dialogs: dialogs.filter((d) => d.id !== id) }));
      resolve(value);
    };
    useOverlays.setState(({ dialogs }) => ({ dialogs: [...dialogs, { ...content, id, close }] }));
  });
}

/** Resolves to the `value` of one of `options` ({ label, value, variant? }), or null if dismissed. */
export const choose = ({ title, message, icon, tone, options, cancelLabel = 'Cancel' }) =>
  openDialog({ title, message, icon, tone, options, cancelLabel });

export async function confirm({ confirmLabel, destructive = false, ...content }) {
  const option = { label: confirmLabel, value: true, variant: destructive ? 'danger' : 'primary' };
  const tone = destructive ? 'danger' : 'accent';
  return (await choose({ tone, ...content, options: [option] })) === true;
}

/** Resolves to the trimmed text, or null. `validate(text)` returns a message when it is wrong. */
export const prompt = ({ title, label, initial = '', validate, confirmLabel = 'Save', ...input }) =>
  openDialog({
    title,
    cancelLabel: 'Cancel',
    field: { label, initial, validate, confirmLabel, input },
  });

export async function showError(error) {
  if (isCancelled(error)) return;
  const content =
    error instanceof AppError
      ? { message: error.message }
      : { title: 'Something went wrong', message: error?.message };
  await choose({
    ...content,
    icon: 'alert-circle',
    tone: 'danger',
    options: [],
    cancelLabel: 'OK',
  });
}
