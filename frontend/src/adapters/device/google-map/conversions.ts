import type { Coordinate } from '@lookabout/domain';
import type { Camera, LatLng, Region } from 'react-native-maps';
import type { MapCamera } from '@/adapters/map';
import { computeZoom } from '@/services/map-projection';

export function toLatLng({ lat, lon }: Coordinate): LatLng {
  return { latitude: lat, longitude: lon };
}

export function toCoordinate({ latitude, longitude }: LatLng): Coordinate {
  return { lat: latitude, lon: longitude };
}

export function toGoogleCamera({ center, zoom }: MapCamera): Camera {
  return { center: toLatLng(center), zoom, heading: 0, pitch: 0 };
}

export function toMapCamera(region: Region, mapWidth: number): MapCamera {
  return { center: toCoordinate(region), zoom: computeZoom(region.longitudeDelta / 360, mapWidth) };
}
