import { decrypt } from '../../../services/cipher/cipher';

export default ({ payload, passphrase }) => decrypt(payload, passphrase);
