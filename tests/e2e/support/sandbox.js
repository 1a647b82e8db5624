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

/** Stores `{ key: items }` as collections, for the next start. The app must have been opened once. */
export const storeCollections = (page, collections) =>
  page.evaluate(
    write,
    Object.entries(collections).map(([key, items]) => [
      `records/${key}.json`,
      JSON.stringify({ version: 1, items }),
    ]),
  );
