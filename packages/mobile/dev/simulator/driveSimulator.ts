import type { CandidateRoute, Position } from '../../src/domain/apiTypes';
import { projectOntoLine, toLngLat, toPosition } from '../../src/domain/geo';
import {
  buildGuidanceRoute,
  type GuidanceRoute,
} from '../../src/domain/guidance/guidanceRoute';
import type { LocationFix } from '../../src/domain/locationFix';
import type {
  LocationSource,
  Speaker,
  Unsubscribe,
} from '../../src/services/services';
import { createGpsNoise } from './gpsNoise';
import {
  advanceVehicle,
  buildExactFix,
  findOffRoutePoint,
  parkVehicle,
  type VehicleState,
} from './simulatedVehicle';

const FIX_INTERVAL_MS = 1000;
const MAX_TICKS_PER_SECOND = 4;

export interface SimulatorState {
  /** The route under guidance. */
  route: GuidanceRoute | null;
  isPlaying: boolean;
  /** Simulated seconds per real second. */
  playbackRate: number;
  hasNoise: boolean;
  isSignalLost: boolean;
  spokenTexts: string[];
}

/** A vehicle with a GPS receiver, which emits one fix per simulated second. */
export class DriveSimulator {
  private state: SimulatorState = {
    route: null,
    isPlaying: false,
    playbackRate: 1,
    hasNoise: false,
    isSignalLost: false,
    spokenTexts: [],
  };
  private vehicle: VehicleState;
  private timestampMs = Date.now();
  private readonly addNoise = createGpsNoise(Math.random);
  private readonly stateListeners = new Set<() => void>();
  private readonly fixListeners = new Set<(fix: LocationFix) => void>();

  readonly locationSource: Pick<LocationSource, 'watchLocation'> = {
    watchLocation: onFix => {
      this.fixListeners.add(onFix);
      this.emitFix([onFix]);
      return () => this.fixListeners.delete(onFix);
    },
  };

  readonly speaker: Speaker = {
    speak: text => {
      this.setState({ spokenTexts: [...this.state.spokenTexts, text] });
      return Promise.resolve();
    },
    stop: () => {},
  };

  constructor(start: Position) {
    this.vehicle = parkVehicle(toLngLat(start));
    this.scheduleTick();
  }

  readonly getState = (): SimulatorState => this.state;

  readonly subscribe = (listener: () => void): Unsubscribe => {
    this.stateListeners.add(listener);
    return () => this.stateListeners.delete(listener);
  };

  setState(changes: Partial<SimulatorState>): void {
    this.state = { ...this.state, ...changes };
    this.stateListeners.forEach(listener => listener());
  }

  setRoute(candidate: CandidateRoute): void {
    const route = buildGuidanceRoute(candidate);
    const { alongM } = projectOntoLine(route.line, this.vehicle.point);
    this.vehicle = { ...this.vehicle, alongM };
    this.setState({ route });
  }

  clearRoute(): void {
    this.setState({ route: null, isPlaying: false });
  }

  moveTo(position: Position): void {
    this.vehicle = parkVehicle(toLngLat(position), this.vehicle.alongM);
    this.setState({ isPlaying: false });
  }

  /** Parks the vehicle 60 m from the route. Playing puts it back. */
  leaveRoute(): void {
    const { route } = this.state;
    if (route) {
      this.moveTo(
        toPosition(findOffRoutePoint(route.line, this.vehicle.point))
      );
    }
  }

  /** Fast playback emits fixes in batches, so that it outruns rendering. */
  private scheduleTick(): void {
    const { playbackRate } = this.state;
    const fixCount = Math.ceil(playbackRate / MAX_TICKS_PER_SECOND);
    setTimeout(
      () => {
        this.scheduleTick();
        for (let index = 0; index < fixCount; index++) {
          this.advanceTime();
        }
      },
      (fixCount * FIX_INTERVAL_MS) / playbackRate
    );
  }

  private advanceTime(): void {
    const { route, isPlaying } = this.state;
    this.timestampMs += FIX_INTERVAL_MS;
    this.vehicle =
      route && isPlaying
        ? advanceVehicle(route, this.vehicle)
        : parkVehicle(this.vehicle.point, this.vehicle.alongM);
    this.emitFix([...this.fixListeners]);
  }

  private emitFix(listeners: ((fix: LocationFix) => void)[]): void {
    if (!this.state.isSignalLost) {
      const exactFix = buildExactFix(this.vehicle, this.timestampMs);
      const fix = this.state.hasNoise ? this.addNoise(exactFix) : exactFix;
      listeners.forEach(listener => listener(fix));
    }
  }
}
