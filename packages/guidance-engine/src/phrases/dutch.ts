import { formatWithDecimalComma, type Phrasebook } from './phrasebook';

const ORDINALS = ['eerste', 'tweede', 'derde', 'vierde', 'vijfde', 'zesde', 'zevende', 'achtste'];
const UNITS = { m: 'meter', km: 'kilometer', ft: 'voet', mi: 'mijl' };

/** Maneuvers are infinitives, which keep their word order after a distance or "daarna". */
export const DUTCH: Phrasebook = {
  maneuvers: {
    left: 'links afslaan',
    right: 'rechts afslaan',
    sharp_left: 'scherp links afslaan',
    sharp_right: 'scherp rechts afslaan',
    slight_left: 'schuin links afslaan',
    slight_right: 'schuin rechts afslaan',
    keep_left: 'links aanhouden',
    keep_right: 'rechts aanhouden',
    straight: 'rechtdoor gaan',
    u_turn: 'omkeren',
    arrive: 'bereik je je bestemming',
  },
  hazards: {
    ferry: 'een veerpont',
    ford: 'een doorwaadbare plaats',
    steps: 'een trap',
    dismount: 'afstappen',
    demanding_path: 'een moeilijk pad',
    lock: 'een sluis',
    portage: 'een overdraagplaats',
    closure: 'een mogelijke afsluiting',
  },
  formatDistance: (amount, unit) => `${formatWithDecimalComma(amount)} ${UNITS[unit]}`,
  describeRoundaboutExit: (exitNumber) =>
    exitNumber <= ORDINALS.length
      ? `de ${ORDINALS[exitNumber - 1]} afslag nemen`
      : `afslag ${exitNumber} nemen`,
  addRoundabout: (clause) => `op de rotonde ${clause}`,
  addStreet: (clause, streetName) => `${clause} naar ${streetName}`,
  addNode: (clause, nodeRef) => `bij knooppunt ${nodeRef} ${clause}`,
  addNextNode: (clause, nextNodeRef) => `${clause}, richting ${nextNodeRef}`,
  addDistance: (clause, distance) => `over ${distance} ${clause}`,
  addThen: (clause) => `daarna ${clause}`,
  describeHazard: (hazard, distance) => `let op: over ${distance} ${hazard}`,
  describeOffRoute: (distance) => `je bent van de route af. De route ligt op ${distance} afstand`,
  describeSkip: (distance) => `de route gaat hier verder. Je hebt ${distance} overgeslagen`,
  started: 'navigatie gestart',
  arrived: 'je hebt je bestemming bereikt',
  joined: 'je hebt de route bereikt',
  returned: 'je bent weer op de route',
  repeating: 'je bent op een eerder deel van de route',
  wrongWay: 'je gaat de verkeerde kant op. Keer om',
  weakSignal: 'het gps-signaal is zwak',
};
