import { expect, type Page } from '@playwright/test';

import type { Position } from '../../src/domain/apiTypes';
import { PRESETS, type VehiclePreset } from '../../src/domain/vehicles/presets';
import type { Vehicle } from '../../src/domain/vehicles/vehicle';
import {
  decodeValue,
  encodeRecord,
  getStorageKey,
  type StoredRecord,
} from '../../src/services/storage/storedRecord';
import { vehiclesRecord } from '../../src/services/storage/vehiclesRecord';
import type { Translate } from './translate';

// Software WebGL compiles the map's shaders slowly on a busy machine.
const MAP_TIMEOUT_MS = 60_000;

interface LaunchOptions {
  /** A preset's id, or the fields of a custom van. Omit it for a first launch. */
  vehicle?: VehiclePreset['id'] | Partial<Vehicle>;
  start?: Position;
  isOffline?: boolean;
  isLocationDenied?: boolean;
}

/** Controls the preview: `page` is the phone's screen, `panel` a second window. */
export class PreviewApp {
  panel!: Page;
  private readonly seededItems: [key: string, value: string][] = [];

  constructor(
    readonly page: Page,
    readonly t: Translate
  ) {}

  /** Stores `value` before the next `launch`. */
  seedRecord<Value>(record: StoredRecord<Value>, value: Value) {
    this.seededItems.push(encodeRecord(record, value));
  }

  async readRecord<Value>(record: StoredRecord<Value>) {
    const text = await this.page.evaluate(
      key => localStorage.getItem(key),
      getStorageKey(record)
    );
    return decodeValue(text, record.schema) ?? record.defaultValue;
  }

  /** Starts the app. A second call relaunches it with its stored records. */
  async launch({
    vehicle,
    start,
    isOffline,
    isLocationDenied,
  }: LaunchOptions = {}) {
    if (vehicle) {
      this.seedRecord(vehiclesRecord, [this.buildVehicle(vehicle)]);
    }
    await this.writeSeededItems();
    await this.panel?.close();
    const query = new URLSearchParams({
      panel: '',
      start: start ? `${start.lat},${start.lng}` : '',
      offline: String(isOffline),
      denied: String(isLocationDenied),
    });
    [this.panel] = await Promise.all([
      this.page.waitForEvent('popup'),
      this.page.goto(`/?${query}`),
    ]);
  }

  async setOffline(isOffline: boolean) {
    await this.panel.getByLabel('Offline').setChecked(isOffline);
  }

  async setLocationDenied(isDenied: boolean) {
    await this.panel
      .getByLabel('Deny location permission')
      .setChecked(isDenied);
  }

  async waitForMap() {
    await expect(this.page.locator('[data-drawing]')).toHaveCount(0, {
      timeout: MAP_TIMEOUT_MS,
    });
  }

  // localStorage needs a document of the preview's origin, without the app.
  private async writeSeededItems() {
    await this.page.route(
      '/blank',
      route => route.fulfill({ contentType: 'text/html' }),
      { times: 1 }
    );
    await this.page.goto('/blank');
    await this.page.evaluate(
      items =>
        items.forEach(([key, value]) => localStorage.setItem(key, value)),
      this.seededItems.splice(0)
    );
  }

  private buildVehicle(
    vehicle: NonNullable<LaunchOptions['vehicle']>
  ): Vehicle {
    if (typeof vehicle !== 'string') {
      return { ...this.buildVehicle('van'), source: 'custom', ...vehicle };
    }
    const { id, source, dimensions } = PRESETS.find(
      preset => preset.id === vehicle
    )!;
    return {
      ...dimensions,
      id,
      name: this.t(`vehicles:preset.${id}`),
      source,
      isActive: true,
      createdAt: new Date().toISOString(),
    };
  }
}
