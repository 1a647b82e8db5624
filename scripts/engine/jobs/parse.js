import { parsePayload } from '../../../utils/payloads/parsePayload';

export default ({ text }) => parsePayload(text);
