import type { OsmTags } from '../osmFeatures';
import { resolveAccess } from './access';
import type { Access } from './defaultAccess';
import { createValueLookup, isTagSet } from './tagValues';
import type { TravelMode } from './travelMode';

type BarrierType = 'gate' | 'boom' | 'bollard' | 'chicane' | 'stile' | 'cattle_grid' | 'wall';

/** Any other value, such as `kerb` or `toll_booth`, is treated as a gate. */
const BARRIER_TYPES = createValueLookup<BarrierType>({
  boom: ['lift_gate', 'swing_gate'],
  bollard: [
    ...['bollard', 'block', 'chain', 'log', 'planter', 'jersey_barrier', 'horse_stile'],
    ...['bus_trap', 'sump_buster', 'bar', 'rope', 'boulder', 'rock', 'tank_trap'],
  ],
  chicane: ['cycle_barrier', 'motorcycle_barrier', 'wicket_gate'],
  stile: ['stile', 'kissing_gate', 'turnstile', 'full-height_turnstile', 'debris'],
  cattle_grid: ['cattle_grid'],
  wall: ['wall', 'retaining_wall', 'city_wall', 'fence', 'guard_rail', 'hedge', 'ditch'],
});

const MOTOR_MODES: readonly TravelMode[] = ['motorcycle', 'motorcar'];

const BLOCKED_MODES: Record<BarrierType, readonly TravelMode[]> = {
  gate: [],
  boom: [],
  bollard: MOTOR_MODES,
  chicane: [...MOTOR_MODES, 'horse'],
  stile: [...MOTOR_MODES, 'horse', 'bicycle', 'inline_skates'],
  cattle_grid: ['horse', 'inline_skates'],
  wall: [...MOTOR_MODES, 'horse', 'bicycle', 'inline_skates', 'foot'],
};

/** A locked boom or bollard still leaves a narrow gap; anything else that is locked does not. */
function parseBarrierType(tags: OsmTags): BarrierType {
  const barrierType = BARRIER_TYPES.get(tags.barrier) ?? 'gate';
  if (tags.locked !== 'yes') return barrierType;
  return barrierType === 'boom' || barrierType === 'bollard' ? 'chicane' : 'wall';
}

/** An entrance counts as a gate, since it can be private or locked. */
export function isBarrier(tags: OsmTags): boolean {
  return isTagSet(tags.barrier) || isTagSet(tags.entrance);
}

/** Whether a land mode may pass a node. A tag for the mode itself overrides the barrier type. */
export function parseBarrierAccess(tags: OsmTags, mode: TravelMode): Access {
  if (!isBarrier(tags)) return 'yes';
  // `horse=yes` gives the right of way, but does not make either of these safe for hooves.
  if (mode === 'horse' && (tags.barrier === 'cattle_grid' || tags.barrier === 'stile')) return 'no';
  const defaultAccess = BLOCKED_MODES[parseBarrierType(tags)].includes(mode) ? 'no' : 'yes';
  const passesAsPedestrian =
    mode === 'inline_skates' && defaultAccess === 'yes' && tags.inline_skates === undefined;
  return resolveAccess(tags, passesAsPedestrian ? 'foot' : mode, defaultAccess);
}
