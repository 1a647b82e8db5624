import { defineCollection } from './defineCollection';

const ID = 'only';

/** A saved record of which there is one, such as Settings. Its schema gives every default. */
export function defineSingleton(options) {
  const collection = defineCollection(options);
  const defaults = options.schema.parse({ id: ID });
  const get = () => collection.find(ID) ?? defaults;
  return {
    ...collection,
    get,
    set: (changes) => collection.put({ ...get(), ...changes }),
    useValue: () => collection.useOne(ID) ?? defaults,
  };
}
