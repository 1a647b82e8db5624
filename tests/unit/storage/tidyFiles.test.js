import * as files from '../../../services/files/files';
import { saveMedia, tempFile } from '../../../services/files/media';
import { tidyFiles } from '../../../services/files/tidyFiles';
import { storage } from '../../../services/storage/storage';

test('only passing files and media that nothing refers to are deleted', async () => {
  const [logo, inDamagedFile, unused] = await Promise.all(
    [1, 2, 3].map(() => saveMedia('picture', 'png')),
  );
  const { location: exported } = await tempFile('code.png', 'picture');
  await storage.put('canvas-1', { layers: [{ props: { uri: logo } }] });
  await files.write('records/codes.json.damaged-1', `{"logoUri":"${inDamagedFile}","na`);

  const sweep = await tidyFiles();
  await sweep();

  const remaining = await Promise.all([logo, inDamagedFile, unused, exported].map(files.exists));
  expect(remaining).toEqual([true, true, false, false]);
});

test('the sweep spares what is added, or deleted with Undo still on offer, after the start', async () => {
  const logo = await saveMedia('picture', 'png');
  await storage.put('canvas-2', { logo });
  const sweep = await tidyFiles();
  const justPicked = await saveMedia('picture', 'png');

  await Promise.all([sweep(), storage.remove('canvas-2')]);

  expect(await Promise.all([logo, justPicked].map(files.exists))).toEqual([true, true]);
  expect(await storage.get('canvas-2')).toBeUndefined();
});
