import { useEffect, useMemo, useRef, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { useBrowserInput } from "../hooks/useBrowserInput";
import { useCamera } from "../hooks/useCamera";
import { useExploreGesture } from "../hooks/useExploreGesture";
import { withinBounds, type Frame, type Shot } from "../services/camera";
import type { Climb } from "../services/climb";
import { headCount } from "../services/crowds";
import { layOut, type Marker } from "../services/markers";
import { closerShot, openingShot, shotInside, viewerShot } from "../services/shots";
import { describeClimb } from "../services/words";
import { CampSign } from "./CampSign";
import { Controls } from "./Controls";
import { Count } from "./Count";
import { CutLine } from "./CutLine";
import { Land } from "./Land";
import { PartyFaces } from "./PartyFaces";
import { Pin } from "./Pin";
import { Sky } from "./Sky";
import { Terrain } from "./Terrain";
import { Trail } from "./Trail";

interface SceneProps {
  climb: Climb;
  frame: Frame;
  onOpenPlayer: (membershipId: string) => void;
}

export function Scene({ climb, frame, onOpenPlayer }: SceneProps): ReactElement {
  const markers = useMemo(() => layOut(climb, frame), [climb, frame]);
  const opening = useMemo(() => openingShot(frame, markers), [frame, markers]);
  const camera = useCamera(frame, opening);
  const { gesture, claimed } = useExploreGesture(camera);
  const panel = useRef<View>(null);
  useBrowserInput(panel, camera, claimed);

  // Until the user takes the camera, it climbs with them.
  useEffect(() => {
    if (!camera.exploring.get()) camera.flyTo(opening);
  }, [camera, opening]);

  // A resized panel has new bounds.
  useEffect(() => {
    if (camera.exploring.get()) camera.jumpTo(withinBounds(camera.frame, camera.goal()));
  }, [camera]);

  const own = climb.parties.filter((party) => party.hasViewer);
  const explore = (shot: Shot): void => {
    camera.exploring.set(true);
    camera.flyTo(withinBounds(frame, shot));
  };
  const zoomIn = (): void => {
    const firstLook = own.length > 0 && !camera.exploring.get();
    explore(closerShot(frame, firstLook ? own : climb.parties, camera.goal()));
  };
  const zoomOut = (): void => explore({ ...camera.goal(), scale: camera.goal().scale / frame.zoomStep });
  const findMe = (): void => explore(viewerShot(frame, markers, camera.goal().scale));

  const draw = (marker: Marker): ReactElement => {
    const { subject } = marker;
    const open = (): void => explore(shotInside(frame, markers, marker, camera.shot().scale));
    switch (subject.kind) {
      case "camp":
        return <CampSign day={subject.day} reached={subject.day <= climb.daysDone} />;
      case "crowd":
        return (
          <Count
            count={headCount(subject.parties)}
            standing={subject.standing}
            cell={frame.cell}
            onOpen={open}
          />
        );
      case "party":
        return <PartyFaces {...subject} cell={frame.cell} onOpenPlayer={onOpenPlayer} onUnfold={open} />;
    }
  };

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View ref={panel} testID="mountain" collapsable={false} className="absolute inset-0 overflow-hidden">
        <View accessible role="img" aria-label={describeClimb(climb)} style={StyleSheet.absoluteFill}>
          <Sky width={frame.width} height={frame.height} />
          <Land camera={camera} opening={opening}>
            <Terrain />
            <Trail days={climb.days} daysDone={climb.daysDone} today={climb.today} />
          </Land>
          {climb.today !== null && <CutLine camera={camera} day={climb.today} days={climb.days} />}
        </View>
        {markers.map((marker) => (
          <Pin key={`${marker.key} ${marker.spots.length}`} marker={marker} camera={camera}>
            {draw(marker)}
          </Pin>
        ))}
        <Controls onZoomIn={zoomIn} onZoomOut={zoomOut} onFindMe={own.length > 0 ? findMe : null} />
      </View>
    </GestureDetector>
  );
}
