import { encrypt } from '../../../services/cipher/cipher';

export default ({ text, passphrase }) => encrypt(text, passphrase);
