import type { ComponentType, ReactElement } from 'react';

import type { Bounds, LngLat } from '../domain/apiTypes';

export interface MapLine {
  id: string;
  coordinates: LngLat[];
  color: string;
  /** In points. */
  width: number;
  /** Dash and gap lengths in points. A dash of 0 draws round dots. */
  dashPattern?: [dash: number, gap: number];
}

export interface MapArea {
  id: string;
  outline: LngLat[];
  fillColor: string;
  strokeColor: string;
}

export interface MapMarker {
  id: string;
  coordinate: LngLat;
  /** The point of `content` that sits on `coordinate`, each axis in [0, 1]. */
  anchor: { x: number; y: number };
  /** Android draws it as a bitmap, so it cannot animate or overflow its box. */
  content: ReactElement;
  /** Moves to each new coordinate in `cameraDurationMs`, with the camera. */
  isAnimated?: boolean;
  onPress?: () => void;
}

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** `zoom` counts 256-point tiles: 15 shows a town and 18 a junction. */
export type MapCamera =
  | { kind: 'bounds'; bounds: Bounds }
  | {
      kind: 'center';
      center: LngLat;
      zoom: number;
      headingDeg?: number;
      pitchDeg?: number;
    };

export interface MapViewProps {
  /** Applied when its identity changes and, until the user pans, when `padding` does. */
  camera: MapCamera;
  cameraDurationMs: number;
  /** The edges that controls cover. The camera and attribution avoid them. */
  padding: MapPadding;
  /** Drawn in order, and redrawn only when the array's identity changes. */
  lines: MapLine[];
  areas?: MapArea[];
  markers: MapMarker[];
  onLongPress?: (coordinate: LngLat) => void;
  onUserPan?: () => void;
  onViewportChange?: (bounds: Bounds) => void;
}

export type MapViewComponent = ComponentType<MapViewProps>;
