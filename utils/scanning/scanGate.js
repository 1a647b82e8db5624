import { CAMERA_RESTART_MS, OUT_OF_VIEW_MS, REPEAT_AFTER_MS } from '../../constants/scanning';

// With no check digit, one frame that cuts through part of a code can give a shorter value.
const READ_TWICE = ['code39', 'itf', 'codabar'];

/** Turns a camera's stream of sightings into scans. Times are in milliseconds. */
export function createScanGate() {
  const recent = new Map();
  let pausedAt;

  const isInView = ({ seenAt }, now) => now - seenAt < OUT_OF_VIEW_MS;

  function forgetOld(now) {
    for (const [text, entry] of recent) {
      if (!isInView(entry, now) && now - entry.acceptedAt >= REPEAT_AFTER_MS) recent.delete(text);
    }
  }

  return {
    /**
     * 'scan' when the code counts. 'repeat' when it is ignored but may be a second item: it came
     * back too soon, or has stayed in view for a while. Otherwise 'ignore'.
     */
    see({ format, text }, now) {
      forgetOld(now);
      const isNew = !recent.has(text);
      const entry = recent.get(text) ?? { acceptedAt: -Infinity };
      const hasReturned = !isInView(entry, now);
      recent.set(text, Object.assign(entry, { seenAt: now }));

      if (isNew && READ_TWICE.includes(format)) return 'ignore';
      if (entry.acceptedAt === -Infinity) {
        Object.assign(entry, { acceptedAt: now, reportedAt: now });
        return 'scan';
      }
      if (!hasReturned && now - entry.reportedAt < REPEAT_AFTER_MS) return 'ignore';
      entry.reportedAt = now;
      return 'repeat';
    },

    pause(now) {
      pausedAt ??= now;
    },

    /** What was in view when the camera stopped has not left it, however long the pause. */
    resume(now) {
      if (pausedAt === undefined) return;
      for (const entry of recent.values()) {
        const wasInView = pausedAt - entry.seenAt < CAMERA_RESTART_MS;
        if (wasInView) Object.assign(entry, { seenAt: now + CAMERA_RESTART_MS, reportedAt: now });
      }
      pausedAt = undefined;
    },
  };
}
