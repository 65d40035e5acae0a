import type { SampleRoute } from './sampleRoute';

export const MONACO_ROUTES: SampleRoute[] = [
  {
    title: 'The Rock and the Prince’s Palace',
    description:
      'Up the ramp to the palace, through the old town and back along the cliff gardens.',
    maker: 'walker',
    activity: 'walk',
    waypoints:
      '43.7323,7.4190 43.7312,7.4212 43.7300,7.4226 43.7310,7.4253 43.7331,7.4240 43.7323,7.4190',
    verified: true,
    stars: [5, 5, 4, 5],
  },
  {
    title: 'Gardens of Monaco',
    description:
      'From the rose garden in Fontvieille to the Japanese Garden, by way of three more.',
    maker: 'walker',
    activity: 'walk',
    waypoints:
      '43.7273,7.4190 43.7320,7.4138 43.7337,7.4145 43.7301,7.4235 43.7403,7.4262 43.7420,7.4308',
    verified: true,
    stars: [4, 5, 5],
  },
  {
    title: 'Port Hercule to Larvotto Beach',
    description:
      'An easy seaside stroll past the yachts and the Grimaldi Forum, with a swim at the end.',
    maker: 'explorer',
    activity: 'walk',
    waypoints: '43.7336,7.4222 43.7370,7.4260 43.7420,7.4310 43.7462,7.4345',
    stars: [4, 4, 3],
  },
  {
    title: 'Casino Square Stroll',
    description: 'A short loop past the casino, its terraces and the gardens of Monte-Carlo.',
    maker: 'explorer',
    activity: 'walk',
    waypoints: '43.7396,7.4272 43.7386,7.4290 43.7382,7.4250 43.7408,7.4256 43.7396,7.4272',
    stars: [4],
  },
  {
    title: 'Fontvieille Harbor Loop',
    description: 'Quays, the landscaped park and the stadium, on land won from the sea.',
    maker: 'walker',
    activity: 'walk',
    waypoints: '43.7303,7.4180 43.7285,7.4225 43.7262,7.4190 43.7272,7.4140 43.7303,7.4180',
  },
  {
    title: 'Grand Tour of the Principality',
    description: 'Every quarter in one ride: out along the sea, and back on the upper boulevards.',
    maker: 'cyclist',
    activity: 'cycle',
    waypoints:
      '43.7350,7.4212 43.7308,7.4245 43.7262,7.4180 43.7370,7.4260 43.7480,7.4370 43.7440,7.4280 43.7325,7.4135 43.7350,7.4212',
    verified: true,
    stars: [5, 4, 4, 5],
  },
  {
    title: 'Grand Prix Streets by Bike',
    description: 'Sainte-Dévote, the casino, the hairpin and the tunnel, as one-way streets allow.',
    maker: 'cyclist',
    activity: 'race_bike',
    waypoints: '43.7350,7.4213 43.7380,7.4260 43.7410,7.4290 43.7385,7.4297 43.7350,7.4213',
    preference: 'quickest',
    stars: [5, 4, 3],
  },
  {
    title: 'Riviera Boulevards in a Classic',
    description: 'A slow drive from the harbor to the eastern border and back above the town.',
    maker: 'driver',
    activity: 'antique_car',
    waypoints: '43.7335,7.4215 43.7470,7.4345 43.7420,7.4268 43.7330,7.4140',
    stars: [4, 4, 5],
  },
  {
    title: 'Seafront Skate',
    description: 'Smooth paving beside the sea, from the Japanese Garden toward the Sporting.',
    maker: 'explorer',
    activity: 'rollerblade',
    waypoints: '43.7415,7.4300 43.7478,7.4365',
  },
  {
    title: 'Station to the Office',
    description: 'A private route, which only its maker sees.',
    maker: 'walker',
    activity: 'walk',
    waypoints: '43.7382,7.4196 43.7285,7.4165',
    preference: 'shortest',
    visibility: 'private',
  },
];
