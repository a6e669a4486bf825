import { fromMercatorPoint, toMercatorPoint, type Point } from '@kerbside/core';
import { useState, type PointerEvent, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { MAX_ZOOM, MIN_ZOOM, type Camera, type Size } from '@/device/map/map-layout';
import type { MapViewProps } from '@/device/map/map-view';
import { PickupMarker } from '@/device/map/PickupMarker';
import { placePins } from '@/device/map/place-pins';
import { PricePin } from '@/device/map/PricePin';
import { useFittedCamera } from '@/device/map/use-fitted-camera';
import { space } from '@/theme/tokens';
import { IconButton } from '@/ui/IconButton';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { useWindowClass } from '@/ui/use-window-class';

import { Annotations } from './Annotations';
import { Terrain } from './Terrain';
import { createViewport, toViewportPoint } from './viewport';

const CREDIT_HEIGHT = 20;
const WHEEL_DELTA_PER_ZOOM_LEVEL = 300;

export function MapView(props: MapViewProps): ReactNode {
  const { fit, onLayout } = useFittedCamera(props);
  return (
    <View testID="map" onLayout={onLayout} style={StyleSheet.absoluteFill}>
      {fit && <DrawnMap {...props} fittedCamera={fit.camera} size={fit.size} />}
    </View>
  );
}

/** Keeps the user's panning and zooming until `fittedCamera` changes. */
function useCamera(fittedCamera: Camera): [Camera, (camera: Camera) => void] {
  const fitKey = JSON.stringify(fittedCamera);
  const [moved, setMoved] = useState<{ fitKey: string; camera: Camera }>();
  return [
    moved?.fitKey === fitKey ? moved.camera : fittedCamera,
    (camera) => setMoved({ fitKey, camera }),
  ];
}

function centerOn({ x, y }: Point): ViewStyle {
  return { position: 'absolute', left: x, top: y, transform: 'translate(-50%, -50%)' };
}

function DrawnMap({
  pickup,
  pins,
  selectedId,
  onSelect,
  bottomInset,
  fittedCamera,
  size,
}: MapViewProps & { fittedCamera: Camera; size: Size }): ReactNode {
  const { isWide } = useWindowClass();
  const [camera, setCamera] = useCamera(fittedCamera);
  const viewport = createViewport(camera, size, bottomInset);
  const pickupPoint = toViewportPoint(pickup, viewport);
  const placedPins = placePins(pins, pickup, camera.zoom).map(({ box, ...placedPin }) => ({
    ...placedPin,
    box: { ...box, x: box.x - viewport.origin.x, y: box.y - viewport.origin.y },
  }));

  function changeZoom(delta: number): void {
    setCamera({ ...camera, zoom: Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, camera.zoom + delta)) });
  }

  function handlePointerMove(event: PointerEvent): void {
    if (!event.currentTarget.hasPointerCapture(event.pointerId)) return;
    const { x, y } = toMercatorPoint(camera.center, camera.zoom);
    const center = { x: x - event.movementX, y: y - event.movementY };
    setCamera({ ...camera, center: fromMercatorPoint(center, camera.zoom) });
  }

  return (
    <>
      <div
        onPointerDown={(event) => event.currentTarget.setPointerCapture(event.pointerId)}
        onPointerMove={handlePointerMove}
        onDoubleClick={() => changeZoom(1)}
        onWheel={(event) => changeZoom(-event.deltaY / WHEEL_DELTA_PER_ZOOM_LEVEL)}
        style={{
          position: 'absolute',
          inset: 0,
          cursor: 'grab',
          touchAction: 'none',
          userSelect: 'none',
        }}
      >
        <Terrain viewport={viewport} />
        <Annotations
          viewport={viewport}
          bottomInset={bottomInset + CREDIT_HEIGHT}
          pickup={pickup}
          placedPins={placedPins}
        />
      </div>
      <Text
        variant="caption"
        tone="muted"
        style={[styles.credit, { bottom: bottomInset + space.xs }]}
      >
        © OS, Royal Mail, GeoNames
      </Text>
      <View style={centerOn(pickupPoint)}>
        <PickupMarker />
      </View>
      {placedPins.map(({ pin, box }) => (
        <Touchable
          key={pin.id}
          aria-label={pin.accessibleName}
          onPress={() => onSelect(pin.id)}
          style={centerOn(box)}
        >
          <PricePin label={pin.label} selected={pin.id === selectedId} size={box} />
        </Touchable>
      ))}
      {isWide && (
        <Stack gap="xs" style={styles.zoomButtons}>
          <IconButton icon="add" label="Zoom in" onPress={() => changeZoom(1)} />
          <IconButton icon="remove" label="Zoom out" onPress={() => changeZoom(-1)} />
        </Stack>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  credit: { position: 'absolute', left: space.lg, pointerEvents: 'none' },
  zoomButtons: { position: 'absolute', top: space.sm, right: space.sm },
});
