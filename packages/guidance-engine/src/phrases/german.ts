import { type DistanceUnit, formatWithDecimalComma, type Phrasebook } from './phrasebook';

const ORDINALS = ['erste', 'zweite', 'dritte', 'vierte', 'fünfte', 'sechste', 'siebte', 'achte'];

/** Speech engines read the digit 1 as "eins", so the singular is spelled out with its article. */
const ACCUSATIVE_UNITS = {
  m: { one: 'einen Meter', other: 'Meter' },
  km: { one: 'einen Kilometer', other: 'Kilometer' },
  ft: { one: 'einen Fuß', other: 'Fuß' },
  mi: { one: 'eine Meile', other: 'Meilen' },
};
const DATIVE_UNITS = {
  m: { one: 'einem Meter', other: 'Metern' },
  km: { one: 'einem Kilometer', other: 'Kilometern' },
  ft: { one: 'einem Fuß', other: 'Fuß' },
  mi: { one: 'einer Meile', other: 'Meilen' },
};

function formatDistance(amount: number, unit: DistanceUnit, isAfterPreposition: boolean): string {
  const forms = (isAfterPreposition ? DATIVE_UNITS : ACCUSATIVE_UNITS)[unit];
  return amount === 1 ? forms.one : `${formatWithDecimalComma(amount)} ${forms.other}`;
}

export const GERMAN: Phrasebook = {
  maneuvers: {
    left: 'links abbiegen',
    right: 'rechts abbiegen',
    sharp_left: 'scharf links abbiegen',
    sharp_right: 'scharf rechts abbiegen',
    slight_left: 'leicht links abbiegen',
    slight_right: 'leicht rechts abbiegen',
    keep_left: 'links halten',
    keep_right: 'rechts halten',
    straight: 'geradeaus weiter',
    u_turn: 'umkehren',
    arrive: 'erreichst du dein Ziel',
  },
  hazards: {
    ferry: 'eine Fähre',
    ford: 'eine Furt',
    steps: 'eine Treppe',
    dismount: 'absteigen',
    demanding_path: 'ein anspruchsvoller Weg',
    lock: 'eine Schleuse',
    portage: 'eine Umtragestelle',
    closure: 'eine mögliche Sperrung',
  },
  formatDistance,
  describeRoundaboutExit: (exitNumber) =>
    exitNumber <= ORDINALS.length
      ? `die ${ORDINALS[exitNumber - 1]} Ausfahrt nehmen`
      : `Ausfahrt ${exitNumber} nehmen`,
  addRoundabout: (clause) => `im Kreisverkehr ${clause}`,
  addStreet: (clause, streetName) => `${clause} auf ${streetName}`,
  addNode: (clause, nodeRef) => `am Knotenpunkt ${nodeRef} ${clause}`,
  addNextNode: (clause, nextNodeRef) => `${clause}, Richtung ${nextNodeRef}`,
  addDistance: (clause, distance) => `in ${distance} ${clause}`,
  addThen: (clause) => `dann ${clause}`,
  describeHazard: (hazard, distance) => `Achtung: in ${distance} ${hazard}`,
  describeOffRoute: (distance) => `du hast die Route verlassen. Sie ist ${distance} entfernt`,
  describeSkip: (distance) => `die Route geht hier weiter. Du hast ${distance} ausgelassen`,
  started: 'Navigation gestartet',
  arrived: 'du hast dein Ziel erreicht',
  joined: 'du hast die Route erreicht',
  returned: 'du bist wieder auf der Route',
  repeating: 'du bist auf einem früheren Teil der Route',
  wrongWay: 'falsche Richtung. Bitte umkehren',
  weakSignal: 'das GPS-Signal ist schwach',
};
