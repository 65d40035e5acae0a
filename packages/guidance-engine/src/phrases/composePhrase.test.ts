import { describe, expect, it } from 'vitest';

import { composeAnnouncementText } from './composePhrase';

function composeCue(instruction, { language = 'en', units = 'km', distanceM, ...cue } = {}) {
  const stage = distanceM === undefined ? 'imminent' : 'advance';
  return composeAnnouncementText(
    { announcementType: 'instruction', instruction, stage, distanceM, ...cue },
    { language, units },
  );
}

describe('each language', () => {
  it.each([
    ['en', 'In 200 meters, turn left onto Dorfweg, then keep right.'],
    ['nl', 'Over 200 meter links afslaan naar Dorfweg, daarna rechts aanhouden.'],
    ['fr', 'Dans 200 mètres, tournez à gauche sur Dorfweg, puis restez à droite.'],
    ['de', 'In 200 Metern links abbiegen auf Dorfweg, dann rechts halten.'],
  ])('joins two turns in %s', (language, expectedText) => {
    const thenInstruction = { type: 'slight_right', turnModifier: 'keep', streetName: 'Kirchweg' };

    expect(
      composeCue(
        { type: 'left', streetName: 'Dorfweg' },
        { language, distanceM: 197, thenInstruction },
      ),
    ).toBe(expectedText);
  });

  it.each([
    ['en', 'At 52 turn left, toward 47.'],
    ['nl', 'Bij knooppunt 52 links afslaan, richting 47.'],
    ['fr', 'Au point-nœud 52, tournez à gauche, vers le 47.'],
    ['de', 'Am Knotenpunkt 52 links abbiegen, Richtung 47.'],
  ])('gives node numbers in place of the street in %s', (language, expectedText) => {
    const instruction = { type: 'left', streetName: 'Dijk', nodeRef: '52', nextNodeRef: '47' };

    expect(composeCue(instruction, { language })).toBe(expectedText);
  });

  it.each([
    ['en', 'At the roundabout, take the second exit.'],
    ['nl', 'Op de rotonde de tweede afslag nemen.'],
    ['fr', 'Au rond-point, prenez la deuxième sortie.'],
    ['de', 'Im Kreisverkehr die zweite Ausfahrt nehmen.'],
  ])('counts roundabout exits in %s', (language, expectedText) => {
    expect(composeCue({ type: 'straight', roundaboutExit: 2 }, { language })).toBe(expectedText);
  });

  it.each([
    ['en', 'Caution: ford in 50 meters.'],
    ['nl', 'Let op: over 50 meter een doorwaadbare plaats.'],
    ['fr', 'Attention : passage à gué dans 50 mètres.'],
    ['de', 'Achtung: in 50 Metern eine Furt.'],
  ])('warns of a hazard in %s', (language, expectedText) => {
    const announcement = { announcementType: 'hazard', hazard: { type: 'ford' }, distanceM: 49 };

    expect(composeAnnouncementText(announcement, { language, units: 'km' })).toBe(expectedText);
  });
});

it.each([
  [49.2, 'km', 'en', 'In 50 meters'],
  [430, 'km', 'en', 'In 450 meters'],
  [990, 'km', 'en', 'In 1 kilometer,'],
  [1000, 'km', 'de', 'In einem Kilometer '],
  [1500, 'km', 'fr', 'Dans 1,5 kilomètre,'],
  [2500, 'km', 'nl', 'Over 2,5 kilometer'],
  [50, 'mi', 'en', 'In 150 feet'],
  [480, 'mi', 'en', 'In 0.3 miles'],
  [1609, 'mi', 'de', 'In einer Meile '],
])('speaks %d m in %s and %s as "%s"', (distanceM, units, language, expectedText) => {
  expect(composeCue({ type: 'left' }, { distanceM, units, language })).toContain(expectedText);
});

it.each([
  [{ type: 'right', turnModifier: 'sharp' }, 'Turn sharp right.'],
  [{ type: 'slight_left' }, 'Turn slightly left.'],
  [{ type: 'u_turn', streetName: 'Dorfweg' }, 'Make a U-turn.'],
  [{ type: 'left', roundaboutExit: 11 }, 'At the roundabout, take exit 11.'],
  [{ type: 'arrive', streetName: 'Dorfweg' }, 'You have arrived.'],
])('speaks %j as "%s"', (instruction, expectedText) => {
  expect(composeCue(instruction)).toBe(expectedText);
});
