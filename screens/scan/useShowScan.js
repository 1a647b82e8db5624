import { useRouter } from 'expo-router';
import { openLink } from '../../services/sharing/links';
import { recordScan } from '../../stores/codeActions';
import { hideToast, showError } from '../../stores/overlays';
import { scanOf } from '../../stores/scanOf';
import { settings } from '../../stores/settings';
import { autoOpenLink } from '../../utils/scanning/autoOpen';

export function useShowScan() {
  const router = useRouter();

  function showResult(id, params) {
    hideToast();
    router.push({ pathname: '/scan-result', params: { id, ...params } });
  }

  return {
    /** Records a code, shows its result and, if Settings say so, opens its link. */
    showNewScan(code, params) {
      const { id } = recordScan(code);
      showResult(id, params);
      const link = settings.get().autoOpenUrls && autoOpenLink(code.text);
      if (link) openLink(link).catch(showError);
    },

    /** Shows a code without adding it to the history a second time. */
    showScan: (code) => showResult(scanOf(code).id),
  };
}
