import { Camera, type CameraStop } from "@rnmapbox/maps";
import { memo, useEffect, useRef, useState, type ReactElement } from "react";
import type { StoreApi } from "zustand";

import type { CameraMove } from "../../../models/camera";

const ANIMATION_MODES = { ease: "easeTo", fly: "flyTo", linear: "linearTo" } as const;
// On Android a move of no duration can leave the latitude at 0 (rnmapbox/maps#4332).
const MIN_DURATION_MS = 1;

interface MapboxCameraProps {
  moves: StoreApi<CameraMove>;
  /** False until a style has loaded for the first time. */
  canMove: boolean;
}

function toCameraStop(move: CameraMove): CameraStop {
  return {
    centerCoordinate: move.center && [move.center.lon, move.center.lat],
    zoomLevel: move.zoom,
    pitch: move.pitchDeg,
    heading: move.bearingDeg,
    // iOS resets an omitted side and Android keeps it, so all four are given.
    padding: {
      paddingTop: move.padding.top,
      paddingBottom: move.padding.bottom,
      paddingLeft: 0,
      paddingRight: 0,
    },
    animationDuration: Math.max(move.durationMs, MIN_DURATION_MS),
    animationMode: move.durationMs === 0 ? "easeTo" : ANIMATION_MODES[move.curve],
  };
}

/** Moves through the ref: props could neither repeat a move nor be unset (rnmapbox/maps#4455). */
function MapboxCamera({ moves, canMove }: MapboxCameraProps): ReactElement {
  const cameraRef = useRef<Camera>(null);
  const [initialStop] = useState(() => toCameraStop(moves.getState()));

  useEffect(() => {
    if (!canMove) return;
    const applyMove = (move: CameraMove): void => cameraRef.current?.setCamera(toCameraStop(move));
    applyMove(moves.getState());
    return moves.subscribe(applyMove);
  }, [moves, canMove]);

  return <Camera ref={cameraRef} defaultSettings={initialStop} />;
}

export default memo(MapboxCamera);
