import * as fc from 'fast-check';

import { buildGroundTarget, buildTarget, CENTER, trackTargets } from '@test/fixtures/traffic';

import { areOverlapping } from './boxIndex';
import { layOutLabels } from './labelLayout';
import { projectMarkers } from './projection';

function layOutTargets(targets, options) {
  const markers = projectMarkers(trackTargets(targets), {
    center: CENTER,
    rangeNm: 10,
    radius: 160,
  });
  return layOutLabels(markers, {
    headingDeg: 0,
    radius: 170,
    markerSize: 18,
    reservedBoxes: [],
    selectedId: null,
    previousLabels: [],
    ...options,
  });
}

function buildTargets(positions) {
  return positions.map((position, index) => buildTarget({ icao24: `id${index}`, ...position }));
}

const listIds = (labels) => labels.map(({ marker }) => marker.id);

const closeTargets = buildTargets([{ distanceNm: 4 }, { distanceNm: 4.15 }, { distanceNm: 4.3 }]);
const denseTargets = buildTargets(
  Array.from({ length: 30 }, (_, index) => ({ distanceNm: 4 + index / 100 })),
);

test('three targets within 0.3 NM get the same slots in either record order', () => {
  const labels = layOutTargets(closeTargets);

  expect(labels).toHaveLength(3);
  expect(layOutTargets([...closeTargets].reverse())).toEqual(labels);
});

test('no two labels overlap at any heading', () => {
  const angleDeg = fc.integer({ min: 0, max: 359 });
  const distanceNm = fc.integer({ min: 0, max: 100 }).map((tenths) => tenths / 10);
  const positions = fc.array(fc.record({ bearingDeg: angleDeg, distanceNm }), { minLength: 20 });

  fc.assert(
    fc.property(positions, angleDeg, (targetPositions, headingDeg) => {
      const labels = layOutTargets(buildTargets(targetPositions), { headingDeg });

      for (const { box } of labels) {
        expect(labels.filter((label) => areOverlapping(label.box, box))).toHaveLength(1);
      }
    }),
  );
});

test('the nearest target of a cluster is labeled', () => {
  expect(listIds(layOutTargets(denseTargets))).toContain('id0');
});

test('the selected target of a cluster is labeled', () => {
  expect(listIds(layOutTargets(denseTargets))).not.toContain('id15');
  expect(listIds(layOutTargets(denseTargets, { selectedId: 'id15' }))).toContain('id15');
});

test('a label keeps its slot after its neighbors leave', () => {
  const previousLabels = layOutTargets(closeTargets);

  const [label] = layOutTargets([closeTargets[0]], { previousLabels });

  expect(label.slot).toEqual(previousLabels[0].slot);
  expect(label.slot).not.toEqual(layOutTargets([closeTargets[0]])[0].slot);
});

test('a label at the right edge is on the left of its marker', () => {
  expect(layOutTargets([buildTarget({ distanceNm: 10 })])[0].offset.x).toBeLessThan(0);
});

test('a ground target has no label', () => {
  expect(layOutTargets([buildGroundTarget()])).toEqual([]);
});
