/* global hermescli */
// Calls into Node and waits: a request is a printed line, and its reply is read from a named pipe.
import { fromByteArray } from 'base64-js';
import { pack, unpack } from '../wire';

const [replyPipe] = hermescli.getScriptArgs();
const handles = new WeakMap();
let hostMs = 0;

function send(request) {
  const side = { packBytes: fromByteArray, handleOf: (value) => handles.get(value) };
  print(JSON.stringify(pack(request, side)));
}

// A reply is a line of JSON, then the bytes that it refers to.
function receive() {
  const message = hermescli.loadFile(replyPipe);
  const bytesAt = message.indexOf(0x0a) + 1;
  const unpackBytes = ([from, to]) => message.slice(bytesAt + from, bytesAt + to);
  const packed = JSON.parse(new TextDecoder().decode(message.subarray(0, bytesAt)));
  return unpack(packed, { unpackBytes, valueOf: proxyOf });
}

function ask(action, target, detail) {
  const start = Date.now();
  send({ action, target, detail });
  const { value, failure, isPromise } = receive();
  hostMs += Date.now() - start;
  const error = failure && Object.assign(new Error(), failure);
  if (isPromise) return error ? Promise.reject(error) : Promise.resolve(value);
  if (error) throw error;
  return value;
}

class HostObject {}

function proxyOf(handle, kind) {
  const proxy = new Proxy(kind === 'function' ? function () {} : new HostObject(), {
    get: (local, key) =>
      typeof key === 'symbol' || key in local ? local[key] : ask('get', handle, key),
    apply: (_target, _owner, args) => ask('call', handle, args),
    construct: (_target, args) => ask('construct', handle, args),
  });
  handles.set(proxy, handle);
  return proxy;
}

/** A module that runs in Node, by its name in `natives.js`. */
export const hostModule = (name) => ({ __esModule: true, ...ask('require', name) });

/** A clock that stands still while Node works. */
export const guestClock = () => Date.now() - hostMs;
