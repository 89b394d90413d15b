import { distanceKm, toRadians, type Point } from '../../../core/geo';

/** On a screen: x grows to the east and y to the south. */
export interface Spot {
  x: number;
  y: number;
}

/**
 * Kilometres from `centre`, true in distance and bearing (the azimuthal
 * equidistant projection), so the date line and the poles are nothing special.
 */
export function flatten(centre: Point, point: Point): Spot {
  const from = toRadians(centre.lat);
  const to = toRadians(point.lat);
  const across = toRadians(point.lng - centre.lng);
  const bearing = Math.atan2(
    Math.sin(across) * Math.cos(to),
    Math.cos(from) * Math.sin(to) -
      Math.sin(from) * Math.cos(to) * Math.cos(across),
  );
  const km = distanceKm(centre, point);
  return { x: km * Math.sin(bearing), y: -km * Math.cos(bearing) };
}

export function middleOf(values: number[]): number {
  return (Math.min(...values) + Math.max(...values)) / 2;
}

const wrapLongitude = (degrees: number) => ((degrees + 540) % 360) - 180;

const NEIGHBOURHOOD_KM = 0.5;

/** A circle that holds all of one or more points. */
export function circleAround(points: Point[]): {
  centre: Point;
  radiusKm: number;
} {
  // Counted from one of the points, longitudes don't jump at the date line.
  const base = points[0]?.lng ?? 0;
  const east = middleOf(points.map(({ lng }) => wrapLongitude(lng - base)));
  const centre = {
    lat: middleOf(points.map(({ lat }) => lat)),
    lng: wrapLongitude(base + east),
  };
  const distances = points.map((point) => distanceKm(centre, point));
  return { centre, radiusKm: Math.max(NEIGHBOURHOOD_KM, ...distances) };
}
