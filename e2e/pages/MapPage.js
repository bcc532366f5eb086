import { expect } from '@playwright/test';
import { PNG } from 'pngjs';
import { button } from '../support/browser.js';

/** What the light theme paints each thing. */
export const PAINT = {
  draft: '#767676',
  queued: '#FFAC32',
  synced: '#1B6E2A',
  entity: '#161616',
  pin: '#B3261E',
  position: '#0B57C2',
};

const BUTTONS_WIDTH = 60;
const FEW_PIXELS = 60;

/** The map that is on view in a page or a dialog. Places are pixels from its centre. */
export class MapPage {
  constructor(scope) {
    this.page = scope.page?.() ?? scope;
    this.map = scope.getByRole('group', { name: 'Map', exact: true });
  }

  drawn = () => expect(this.map).toHaveAttribute('aria-busy', 'false');
  press = (name) => button(this.map, name).click();

  /** The places that have exactly that colour. */
  async pixelsOf(color) {
    const { width, height, data } = PNG.sync.read(await this.map.screenshot());
    const wanted = parseInt(color.slice(1), 16);
    const found = [];
    for (let y = 0; y < height; y += 1) {
      for (let x = 0; x < width - BUTTONS_WIDTH; x += 1)
        if (data.readUIntBE(4 * (y * width + x), 3) === wanted)
          found.push([x - width / 2, y - height / 2]);
    }
    return found;
  }

  /** `within` counts only the pixels that near the centre. */
  expectPaint(color, { atLeast = FEW_PIXELS, within = Infinity } = {}) {
    const count = async () =>
      (await this.pixelsOf(color)).filter((place) => Math.hypot(...place) <= within).length;
    return expect.poll(count, `pixels of ${color}`).toBeGreaterThan(atLeast);
  }

  expectNoPaint(color) {
    const count = async () => (await this.pixelsOf(color)).length;
    return expect.poll(count, `pixels of ${color}`).toBeLessThan(FEW_PIXELS);
  }

  async #onScreen([x, y]) {
    const box = await this.map.boundingBox();
    return [box.x + box.width / 2 + x, box.y + box.height / 2 + y];
  }

  async tap(place) {
    await this.page.mouse.click(...(await this.#onScreen(place)));
  }

  /** Taps the middle of the one thing that has that colour. */
  async tapPaint(color) {
    await this.expectPaint(color);
    const pixels = await this.pixelsOf(color);
    await this.tap(
      [0, 1].map((axis) => pixels.reduce((sum, place) => sum + place[axis], 0) / pixels.length),
    );
  }

  async drag(from, to) {
    const { mouse } = this.page;
    await mouse.move(...(await this.#onScreen(from)));
    await mouse.down();
    await mouse.move(...(await this.#onScreen(to)), { steps: 5 });
    await mouse.up();
  }
}

export const moveDevice = (page, { lat, lon }, accuracy = 6) =>
  page.context().setGeolocation({ latitude: lat, longitude: lon, accuracy });

/** Answers the geopoint question that is on view with a fix at that place. */
export async function recordLocation(page, place, accuracy) {
  await moveDevice(page, place, accuracy);
  await button(page, 'Record location').click();
  await button(page, 'Use this location').click();
}
