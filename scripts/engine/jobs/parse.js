import { parsePayload } from '../../../utils/payloads/contentTypes';

export default ({ text }) => parsePayload(text);
