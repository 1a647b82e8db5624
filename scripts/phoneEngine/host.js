// Answers the phone bundle's calls to the modules that stand for native code.
import * as fs from 'node:fs/promises';
import * as path from 'node:path';
import * as aesGcm from '../../services/cipher/aesGcm';
import * as files from '../../services/files/files';
import * as systemText from '../../services/fonts/systemText';
import * as skia from '../../services/pixels/skia';
import * as random from '../../services/random';
import * as runtime from '../../services/textRecognizer/runtime';
import { pack, unpack } from './wire';

const NATIVES = { aesGcm, files, fs, path, random, runtime, skia, systemText };

/** Returns a function from a request line to its reply's bytes. `runner` is one more module. */
export function createHost(runner) {
  const modules = { ...NATIVES, runner };
  const held = [];
  const hold = (value, owner) => held.push({ value, owner }) - 1;

  const actions = {
    require: (name) => {
      const { default: _whole, posix, win32, ...members } = modules[name];
      return members;
    },
    get: (handle, key) => {
      const { value } = held[handle];
      return typeof value[key] === 'function' ? value[key].bind(value) : value[key];
    },
    call: (handle, args) => held[handle].value.apply(held[handle].owner, args),
    construct: (handle, args) => Reflect.construct(held[handle].value, args),
  };

  async function outcomeOf({ action, target, detail }) {
    let isPromise;
    try {
      const value = actions[action](target, detail);
      isPromise = value instanceof Promise;
      return { value: await value, isPromise };
    } catch ({ message, code }) {
      return { failure: { message, code }, isPromise };
    }
  }

  return async (line) => {
    const request = unpack(JSON.parse(line), {
      unpackBytes: (text) => new Uint8Array(Buffer.from(text, 'base64')),
      valueOf: (handle) => held[handle].value,
    });
    const blobs = [];
    let size = 0;
    const reply = pack(await outcomeOf(request), {
      packBytes: (bytes) => blobs.push(bytes) && [size, (size += bytes.length)],
      handleOf: hold,
    });
    return Buffer.concat([Buffer.from(`${JSON.stringify(reply)}\n`), ...blobs]);
  };
}
