/** Runs in the page, and writes files where the web build keeps them. */
function write(entries) {
  return new Promise((resolve) => {
    indexedDB.open('qr-code-pdf-tool').onsuccess = ({ target }) => {
      const writing = target.result.transaction('files', 'readwrite');
      for (const [path, text] of entries) writing.objectStore('files').put(new Blob([text]), path);
      writing.oncomplete = () => resolve();
    };
  });
}

/** Stores `{ key: document }`, for the next start. The app must have been opened once. */
export const storeDocuments = (page, documents) =>
  page.evaluate(
    write,
    Object.entries(documents).map(([key, value]) => [`records/${key}.json`, JSON.stringify(value)]),
  );

/** Stores `{ key: items }` as collections. */
export const storeCollections = (page, collections) =>
  storeDocuments(
    page,
    Object.fromEntries(
      Object.entries(collections).map(([key, items]) => [key, { version: 1, items }]),
    ),
  );
