import { useIsCovered } from '../stores/overlays';

/** Props that keep TalkBack out of a view while a dialog covers it. Elsewhere `aria-modal` does that. */
export const useHiddenWhenCovered = () => ({
  collapsable: false,
  importantForAccessibility: useIsCovered() ? 'no-hide-descendants' : 'auto',
});
