import { once } from '../../utils/once';

/** Node's crypto API, natively. It loads on first use. */
export const loadCrypto = once(() => import('react-native-quick-crypto'));
