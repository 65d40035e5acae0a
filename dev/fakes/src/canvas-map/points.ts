import type { Point } from '@fernmile/mobile/src/shared/map';
import type { NativeTouchEvent } from 'react-native';

/** A touch that moves farther than this, in dp, is a drag. */
export const MAX_PRESS_MOVEMENT = 4;

export function getPagePoint({ pageX, pageY }: NativeTouchEvent): Point {
  return { x: pageX, y: pageY };
}

export function subtractPoints(first: Point, second: Point): Point {
  return { x: first.x - second.x, y: first.y - second.y };
}

export function getPointDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}
