import { useEffect, useId } from 'react';
import { useKeyboardOpen } from '../../hooks/useKeyboardOpen';
import { useOverlays } from '../../stores/overlays';
import BusyCard from './BusyCard';
import Dialog from './Dialog';
import Toast from './Toast';

/** Draws the toast, busy card and dialog. Each sheet has a host too, and the topmost one draws. */
export default function OverlayHost() {
  const id = useId();
  const { toast, busy, dialogs, hosts } = useOverlays();
  const isTyping = useKeyboardOpen();

  useEffect(() => {
    useOverlays.setState((state) => ({ hosts: [...state.hosts, id] }));
    return () =>
      useOverlays.setState((state) => ({ hosts: state.hosts.filter((host) => host !== id) }));
  }, [id]);

  if (hosts.at(-1) !== id) return null;
  return (
    <>
      {toast ? <Toast key={toast.id} {...toast} atTop={toast.atTop || isTyping} /> : null}
      {busy ? <BusyCard {...busy} /> : null}
      {dialogs[0] ? <Dialog key={dialogs[0].id} {...dialogs[0]} /> : null}
    </>
  );
}
