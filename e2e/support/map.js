// Reads and drives the map, which is a canvas with no DOM to query.
import { expect } from '@playwright/test';
import { ALERT_SIGN_OFFSET } from '../../src/config/mapStyle/markSizes.js';

const LONG_PRESS_MS = 900;

/** Runs in the page. MapView.web.js keeps its maplibre-gl map in a ref, which is reachable from its DOM node. */
export function findMapInstance(container) {
  const view = container.parentElement;
  const fiberKey = Object.keys(view).find((key) => key.startsWith('__reactFiber$'));
  for (let fiber = view[fiberKey]; fiber; fiber = fiber.return) {
    for (let hook = fiber.memoizedState; hook; hook = hook.next) {
      const candidate = hook.memoizedState?.current;
      if (candidate?.getContainer?.() === container) return candidate;
    }
  }
  throw new Error('No component above the map container holds a ref to its maplibre-gl map.');
}

/** Calls `pageFunction(map, argument)` in the page with the visible maplibre-gl map. */
export async function evaluateOnMap(page, pageFunction, argument) {
  // A preloaded map is a child of the body until the app takes it over.
  const mapHandle = await page.locator('div > .maplibregl-map:visible').last().evaluateHandle(findMapInstance);
  return mapHandle.evaluate(pageFunction, argument);
}

/** Waits until the map has drawn all its data and its camera is at rest. */
export async function waitForMap(page) {
  await evaluateOnMap(page, async (map) => {
    // The vehicle source is left out: it is always loading while buses glide.
    const isSettled = () =>
      Boolean(map.getSource('stop')) &&
      !map.isMoving() &&
      map.getCanvas().checkVisibility({ visibilityProperty: true }) &&
      Object.keys(map.getStyle().sources).every((sourceId) => sourceId === 'vehicle' || map.isSourceLoaded(sourceId));
    for (let settledCount = 0; settledCount < 3; settledCount = isSettled() ? settledCount + 1 : 0) {
      await new Promise((resolve) => setTimeout(resolve, 60));
    }
  });
}

/**
 * The marks of `kind` that the map holds, on screen or not: 'stop', 'networkStop', 'vehicle', 'alert', 'waypoint',
 * 'rider' or 'line'. Each has its feature's properties. A line also has `points`. Any other mark has `lat`, `lon`, its
 * page position `x`, `y`, and `isUncovered`, which is true when it is on screen with nothing floating over it.
 */
export function getDrawnMarks(page, kind) {
  const offsetY = kind === 'alert' ? -ALERT_SIGN_OFFSET : 0;
  return evaluateOnMap(
    page,
    async (map, { sourceId, offsetY }) => {
      const collection = await map.getSource(sourceId)?.getData();
      const canvas = map.getCanvas();
      const { left, top } = canvas.getBoundingClientRect();
      return (collection?.features ?? []).map(({ geometry: { type, coordinates }, properties }) => {
        if (type === 'LineString') return { ...properties, points: coordinates.map(([lon, lat]) => ({ lat, lon })) };
        const { x, y } = map.project(coordinates).add({ x: left, y: top + offsetY });
        const isUncovered = canvas.ownerDocument.elementFromPoint(x, y) === canvas;
        return { ...properties, lat: coordinates[1], lon: coordinates[0], x, y, isUncovered };
      });
    },
    { sourceId: kind, offsetY },
  );
}

/** Taps the uncovered mark of `kind` that has `id`, or the topmost one without `id`. Resolves to that mark. */
export async function tapMark(page, kind, id) {
  let mark;
  await expect(async () => {
    await waitForMap(page);
    // A station's mark stands for its bays at the zooms that the screens choose.
    const marks = (await getDrawnMarks(page, kind)).filter((candidate) => candidate.kind !== 'bay');
    mark = marks.findLast((candidate) => candidate.isUncovered && (id === undefined || candidate.id === id));
    expect(mark, `an uncovered ${kind} mark`).toBeDefined();
  }).toPass({ timeout: 20_000 });
  await page.mouse.click(mark.x, mark.y);
  return mark;
}

/** `{ centre, zoom }`, where `centre` is the middle of the whole canvas, covered parts included. */
export function getMapView(page) {
  return evaluateOnMap(page, (map) => ({
    centre: { lat: map.getCenter().lat, lon: map.getCenter().lng },
    zoom: map.getZoom(),
  }));
}

/** Drags the map from the page position `x`, `y`, which must be uncovered. */
export async function dragMap(page, { x = 200, y = 160, deltaX = -120, deltaY = 40 } = {}) {
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + deltaX, y + deltaY, { steps: 4 });
  await page.mouse.up();
}

export function longPressMap(page, { x, y }) {
  return page.mouse.click(x, y, { delay: LONG_PRESS_MS });
}
