import { crowdedCanvas } from '../../support/sampleCanvases';
import { storeDocuments } from './sandbox';

const DRAG_FRAMES = 60;

/** Runs in the page. React reports each commit to this hook, in production builds too. */
export function watchLayerRenders() {
  const PERFORMED_WORK = 1;
  window.renderedLayers = new Set();
  function visit(fiber) {
    const id = fiber.memoizedProps?.layer?.id;
    if (id && fiber.flags & PERFORMED_WORK) window.renderedLayers.add(id);
    if (fiber.child === fiber.alternate?.child) return;
    for (let child = fiber.child; child; child = child.sibling) visit(child);
  }
  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: (_id, root) => visit(root.current),
  };
}

/** Opens a saved design of `count` layers, with a QR code on top in the middle. */
export async function openCrowdedDesign(page, count) {
  const canvas = crowdedCanvas(count);
  const dates = { createdAt: '2027-01-01T00:00:00Z', updatedAt: '2027-01-01T00:00:00Z' };
  const design = {
    id: 'crowd',
    name: 'Crowd',
    width: 1000,
    height: 1000,
    animated: false,
    ...dates,
  };
  await page.goto('/designer');
  await page.getByRole('heading', { name: 'New design' }).waitFor();
  await storeDocuments(page, {
    designs: { version: 1, items: [design] },
    'canvas-crowd': { version: 1, canvas },
  });
  await page.goto('/designer?id=crowd');
  await page.getByLabel('Scan check: Sample code').waitFor({ timeout: 60_000 });
}

/** Gives a function that reads how many milliseconds of script the page has run. */
export async function scriptClock(page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Performance.enable', { timeDomain: 'threadTicks' });
  return async () => {
    const { metrics } = await session.send('Performance.getMetrics');
    return 1000 * metrics.find(({ name }) => name === 'ScriptDuration').value;
  };
}

/** Drags the code. Gives the script time of a frame, and what `watchLayerRenders` saw render. */
export async function measureDrag(page) {
  const scriptMs = await scriptClock(page);
  const { x, y, width, height } = await page.getByTestId('canvas').boundingBox();
  const [startX, startY] = [x + width / 2, y + height / 2];
  await page.mouse.move(startX, startY);
  await page.evaluate(() => window.renderedLayers.clear());
  const before = await scriptMs();
  await page.mouse.down();
  for (let frame = 1; frame <= DRAG_FRAMES; frame += 1) {
    await page.mouse.move(startX + 5 + frame, startY + frame);
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  const frameMs = ((await scriptMs()) - before) / DRAG_FRAMES;
  await page.mouse.up();
  await page.getByRole('button', { name: 'Delete' }).waitFor();
  const dropMs = (await scriptMs()) - before - frameMs * DRAG_FRAMES;
  return { frameMs, dropMs, rendered: await page.evaluate(() => [...window.renderedLayers]) };
}
