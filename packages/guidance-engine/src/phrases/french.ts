import { formatWithDecimalComma, type Phrasebook } from './phrasebook';

const ORDINALS = [
  'première',
  'deuxième',
  'troisième',
  'quatrième',
  'cinquième',
  'sixième',
  'septième',
  'huitième',
];
const UNITS = { m: 'mètre', km: 'kilomètre', ft: 'pied', mi: 'mile' };

export const FRENCH: Phrasebook = {
  maneuvers: {
    left: 'tournez à gauche',
    right: 'tournez à droite',
    sharp_left: 'tournez franchement à gauche',
    sharp_right: 'tournez franchement à droite',
    slight_left: 'tournez légèrement à gauche',
    slight_right: 'tournez légèrement à droite',
    keep_left: 'restez à gauche',
    keep_right: 'restez à droite',
    straight: 'continuez tout droit',
    u_turn: 'faites demi-tour',
    arrive: 'vous arriverez à destination',
  },
  hazards: {
    ferry: 'traversée en bac',
    ford: 'passage à gué',
    steps: 'escalier',
    dismount: 'pied à terre',
    demanding_path: 'sentier difficile',
    lock: 'écluse',
    portage: 'portage',
    closure: 'fermeture possible',
  },
  formatDistance: (amount, unit) =>
    `${formatWithDecimalComma(amount)} ${UNITS[unit]}${amount < 2 ? '' : 's'}`,
  describeRoundaboutExit: (exitNumber) =>
    exitNumber <= ORDINALS.length
      ? `prenez la ${ORDINALS[exitNumber - 1]} sortie`
      : `prenez la sortie ${exitNumber}`,
  addRoundabout: (clause) => `au rond-point, ${clause}`,
  addStreet: (clause, streetName) => `${clause} sur ${streetName}`,
  addNode: (clause, nodeRef) => `au point-nœud ${nodeRef}, ${clause}`,
  addNextNode: (clause, nextNodeRef) => `${clause}, vers le ${nextNodeRef}`,
  addDistance: (clause, distance) => `dans ${distance}, ${clause}`,
  addThen: (clause) => `puis ${clause}`,
  describeHazard: (hazard, distance) => `attention : ${hazard} dans ${distance}`,
  describeOffRoute: (distance) => `vous avez quitté l’itinéraire. Il se trouve à ${distance}`,
  describeSkip: (distance) => `l’itinéraire reprend ici. Vous l’avez raccourci de ${distance}`,
  started: 'la navigation commence',
  arrived: 'vous êtes à destination',
  joined: 'vous avez rejoint l’itinéraire',
  returned: 'vous êtes de retour sur l’itinéraire',
  repeating: 'vous êtes sur une partie précédente de l’itinéraire',
  wrongWay: 'vous allez dans le mauvais sens. Faites demi-tour',
  weakSignal: 'le signal GPS est faible',
};
