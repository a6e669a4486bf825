import type { MapStyleElement } from 'react-native-maps';

import { mapColorsByScheme, type MapColors } from '@/theme/map-colors';

function createMapStyle(colors: MapColors): MapStyleElement[] {
  const fillFeature = (featureType: string, color: string): MapStyleElement => ({
    featureType,
    elementType: 'geometry',
    stylers: [{ color }],
  });
  return [
    fillFeature('landscape', colors.suburb),
    fillFeature('landscape.natural', colors.countryside),
    fillFeature('poi', colors.town),
    fillFeature('poi.park', colors.countryside),
    fillFeature('road', colors.road),
    fillFeature('road.highway', colors.mainRoad),
    fillFeature('transit', colors.centre),
    fillFeature('water', colors.water),
    { elementType: 'labels.text.fill', stylers: [{ color: colors.minorLabel }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: colors.labelHalo }] },
    { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
    { featureType: 'poi', elementType: 'labels', stylers: [{ visibility: 'off' }] },
  ];
}

export const googleMapStyles = {
  light: createMapStyle(mapColorsByScheme.light),
  dark: createMapStyle(mapColorsByScheme.dark),
};
