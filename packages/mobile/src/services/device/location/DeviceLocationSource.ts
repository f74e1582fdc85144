import { AppState, Linking, Platform } from 'react-native';

import type { LocationFix } from '../../../domain/locationFix';
import type {
  LocationError,
  LocationSource,
  Unsubscribe,
} from '../../services';
import {
  hasPreciseLocation,
  requestPreciseLocation,
} from './androidPermission';
import {
  configureGeolocation,
  startNativeWatcher,
  type LocationEvent,
} from './nativeWatcher';

/** Shares one native watcher, which stops in the background unless allowed. */
export class DeviceLocationSource implements LocationSource {
  private readonly listeners = new Set<(event: LocationEvent) => void>();
  private latestEvent: LocationEvent | null = null;
  private isBackgroundAllowed = false;
  private stopNativeWatcher: Unsubscribe | null = null;
  private initialRequest: Promise<unknown> | null = null;

  constructor() {
    configureGeolocation();
    AppState.addEventListener('change', () => this.syncWatcher());
    if (Platform.OS === 'android') {
      // Turning location on from the quick settings changes only the focus.
      AppState.addEventListener('focus', () => this.restartIfNoFix());
    }
  }

  watchLocation(
    onFix: (fix: LocationFix) => void,
    onError: (error: LocationError) => void
  ): Unsubscribe {
    const listener = (event: LocationEvent) =>
      typeof event === 'string' ? onError(event) : onFix(event);
    this.listeners.add(listener);
    if (this.latestEvent) {
      listener(this.latestEvent);
    }
    this.syncWatcher();
    return () => {
      this.listeners.delete(listener);
      this.syncWatcher();
    };
  }

  async requestPermission(): Promise<void> {
    // iOS shows its dialog only once, when the first watcher starts.
    const needsSettings =
      Platform.OS === 'ios' ||
      (await requestPreciseLocation()) === 'never_ask_again';
    if (needsSettings) {
      await Linking.openSettings();
    } else {
      this.restartIfNoFix();
    }
  }

  setBackgroundAllowed(isAllowed: boolean): void {
    this.isBackgroundAllowed = isAllowed;
    this.syncWatcher();
  }

  private isWatcherNeeded(): boolean {
    return (
      this.listeners.size > 0 &&
      (this.isBackgroundAllowed || AppState.currentState !== 'background')
    );
  }

  private syncWatcher(): void {
    if (!this.isWatcherNeeded()) {
      this.stopWatcher();
    } else if (!this.stopNativeWatcher) {
      this.startWatcher().catch(() => this.publish('unavailable'));
    }
  }

  private async startWatcher(): Promise<void> {
    if (Platform.OS === 'android' && !(await this.checkAndroidPermission())) {
      this.publish('denied');
    } else if (this.isWatcherNeeded()) {
      this.stopNativeWatcher ??= startNativeWatcher(event =>
        this.publish(event)
      );
    }
  }

  private stopWatcher(): void {
    this.stopNativeWatcher?.();
    this.stopNativeWatcher = null;
    // A fix goes stale. A denial is kept, because iOS reports it only once.
    if (this.latestEvent !== 'denied') {
      this.latestEvent = null;
    }
  }

  private restartIfNoFix(): void {
    if (this.latestEvent === null || typeof this.latestEvent === 'string') {
      this.stopWatcher();
      this.syncWatcher();
    }
  }

  // The dialog itself changes the app state, so asking at every start would loop.
  private async checkAndroidPermission(): Promise<boolean> {
    this.initialRequest ??= requestPreciseLocation().catch(() => null);
    await this.initialRequest;
    return hasPreciseLocation();
  }

  private publish(event: LocationEvent): void {
    this.latestEvent = event;
    [...this.listeners].forEach(listener => listener(event));
  }
}
