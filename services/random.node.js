export { randomBytes, randomUUID as newId } from 'node:crypto';
