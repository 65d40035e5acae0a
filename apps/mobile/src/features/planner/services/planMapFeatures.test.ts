import { buildSnapConnectorLines } from './planMapFeatures';

describe('buildSnapConnectorLines', () => {
  it('joins only a waypoint that is far from the line to the point where it snapped', () => {
    const draft = {
      geometry: [
        [9.5, 47.1, null],
        [9.51, 47.1, null],
      ],
      waypoints: [
        { lon: 9.5, lat: 47.1001 },
        { lon: 9.51, lat: 47.105 },
      ],
    };

    expect(buildSnapConnectorLines(draft)).toMatchObject([
      {
        positions: [
          [9.51, 47.105],
          [expect.closeTo(9.51, 6), 47.1],
        ],
      },
    ]);
  });
});
