import { fromMercatorPoint, getWorldSize, type Coordinates } from '@kerbside/core';
import Constants from 'expo-constants';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import NativeMapView, { Polyline, PROVIDER_GOOGLE, type LatLng } from 'react-native-maps';

import { MAX_ZOOM, MIN_ZOOM, type Camera, type Size } from '@/device/map/map-layout';
import type { MapViewProps } from '@/device/map/map-view';
import { PICKUP_MARKER_NAME, PickupMarker } from '@/device/map/PickupMarker';
import { placePins } from '@/device/map/place-pins';
import { PricePin } from '@/device/map/PricePin';
import { useFittedCamera } from '@/device/map/use-fitted-camera';
import { useTheme } from '@/theme/ThemeProvider';

import { googleMapStyles } from './google-map-style';
import { MapMarker } from './MapMarker';

/** Mounting a Google map without an API key crashes the app. */
export function hasGoogleMapsKey(): boolean {
  return Constants.expoConfig?.extra?.hasGoogleMapsKey?.[Platform.OS] === true;
}

function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

export function MapView(props: MapViewProps): ReactNode {
  const { fit, onLayout } = useFittedCamera(props);
  return (
    <View testID="map" onLayout={onLayout} style={StyleSheet.absoluteFill}>
      {fit && <GoogleMap {...props} {...fit} />}
    </View>
  );
}

function GoogleMap({
  pickup,
  pins,
  selectedId,
  onSelect,
  bottomInset,
  camera,
  size,
}: MapViewProps & { camera: Camera; size: Size }): ReactNode {
  const { scheme, colors } = useTheme();
  const mapRef = useRef<NativeMapView>(null);
  const [isReady, setIsReady] = useState(false);
  const [visibleZoom, setVisibleZoom] = useState(camera.zoom);
  const { lat, lng } = camera.center;
  const placedPins = placePins(pins, pickup, visibleZoom).map((placedPin) => ({
    ...placedPin,
    coordinate: toLatLng(fromMercatorPoint(placedPin.box, visibleZoom)),
  }));

  useEffect(() => {
    if (isReady) mapRef.current?.setCamera({ center: toLatLng({ lat, lng }), zoom: camera.zoom });
  }, [isReady, lat, lng, camera.zoom]);

  return (
    <NativeMapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      initialCamera={{ center: toLatLng(camera.center), zoom: camera.zoom, heading: 0, pitch: 0 }}
      customMapStyle={googleMapStyles[scheme]}
      // Android throws if padding is set before the map is ready.
      mapPadding={isReady ? { top: 0, right: 0, bottom: bottomInset, left: 0 } : undefined}
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={({ longitudeDelta }) => {
        const worldSize = (size.width * 360) / longitudeDelta;
        if (Number.isFinite(worldSize)) setVisibleZoom(Math.log2(worldSize / getWorldSize(0)));
      }}
      style={StyleSheet.absoluteFill}
    >
      {placedPins
        .filter(({ isDisplaced }) => isDisplaced)
        .map(({ pin, coordinate }) => (
          <Polyline
            key={pin.id}
            coordinates={[toLatLng(pin), coordinate]}
            strokeColor={colors.muted}
            strokeWidth={1.5}
          />
        ))}
      <MapMarker coordinate={toLatLng(pickup)} accessibilityLabel={PICKUP_MARKER_NAME}>
        <PickupMarker />
      </MapMarker>
      {placedPins.map(({ pin, box, coordinate }) => (
        <MapMarker
          key={[pin.id, pin.label, pin.id === selectedId, scheme].join()}
          coordinate={coordinate}
          accessibilityLabel={pin.accessibleName}
          onPress={() => onSelect(pin.id)}
        >
          <PricePin label={pin.label} selected={pin.id === selectedId} size={box} />
        </MapMarker>
      ))}
    </NativeMapView>
  );
}
