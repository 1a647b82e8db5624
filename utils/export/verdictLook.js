const CHECKING = { label: 'Checking…', icon: 'scan-outline', tone: 'muted' };
const SCANS = { label: 'Scans', icon: 'checkmark-circle', tone: 'success' };
const FAILS = { label: 'May not scan', icon: 'warning', tone: 'warning' };

/** The `{ label, icon, tone }` of a scan check's verdict, which is undefined while it runs. */
export const verdictLook = (verdict) =>
  verdict ? (verdict.problems.length === 0 ? SCANS : FAILS) : CHECKING;
