import { nearestIndex, plotOf, readingsOf, spreadOut } from './chartShape';

const at = (day) => `2027-01-0${day}T00:00:00.000Z`;
const SIZE = { width: 400, height: 124 };
const places = ({ points }) => points.map(({ x, y }) => [x, y]);

it("reads the user's own rates, oldest first, and ends at the live one", () => {
  const recorded = [6, 2, 1].map((day) => ({ at: at(day), midRate: '18.00000000' }));
  expect(readingsOf(recorded, { at: at(5), clientRate: '17.90000000' })).toEqual([
    { at: at(1), rate: 17_82000000n },
    { at: at(2), rate: 17_82000000n },
    { at: at(5), rate: 17_90000000n },
  ]);
});

it('plots by time with the highest on top, and makes room only for a target that is near', () => {
  const readings = [
    { at: at(1), rate: 1700n },
    { at: at(2), rate: 1725n },
    { at: at(5), rate: 1750n },
  ];
  const far = plotOf(readings, { target: 18_000n }, SIZE);
  expect([places(far), far.levels.target]).toEqual([
    [
      [0, 112],
      [100, 62],
      [400, 12],
    ],
    undefined,
  ]);
  const near = plotOf(readings, { target: 1800n }, SIZE);
  expect([near.points[2].y, near.levels.target]).toEqual([62, 12]);
  expect([-5, 49, 51, 999].map((x) => nearestIndex(far.points, x))).toEqual([0, 0, 1, 2]);
});

it('runs a steady rate through the middle', () => {
  const readings = [1, 2].map((day) => ({ at: at(day), rate: 1700n }));
  expect(places(plotOf(readings, {}, SIZE))).toEqual([
    [0, 62],
    [400, 62],
  ]);
});

it('keeps labels apart and inside', () => {
  expect(spreadOut([{ y: 12 }, { y: 14 }, { y: 60 }], 124)).toEqual([{ y: 12 }, { y: 28 }, { y: 60 }]);
  expect(spreadOut([{ y: 112 }, { y: 111 }], 124)).toEqual([{ y: 100 }, { y: 116 }]);
});
