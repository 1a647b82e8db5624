export { parsePayload } from './contentTypes';
