import {
  createTargetFields,
  findLatestTally,
  findLatestTarget,
  getTargetFreshness,
} from './productionTarget';

const TREE_VOLUMES = { 30: 0.6 };

function createTally(id, measuredAt, count = 10) {
  const rows = [{ species: 'Pine', diameterClassCm: 30, heightM: 22, count }];
  return { id, compartmentId: 'compartment', measuredAt, classStepCm: 2, rows };
}

const sourceTally = createTally('source', 200);
const target = createTargetFields(sourceTally, TREE_VOLUMES);

test('a target copies the rows and records its source', () => {
  expect(target).toEqual({
    compartmentId: 'compartment',
    sourceTallyId: 'source',
    rows: sourceTally.rows,
    targetVolumeM3: 6,
    excludedTreeCount: 0,
  });
});

test('the latest tally is the last one measured that has trees', () => {
  const tallies = [createTally('old', 100), sourceTally, createTally('empty', 300, 0)];
  expect(findLatestTally(tallies)).toBe(sourceTally);
});

test('the latest target is the last one imported', () => {
  const targets = [
    { id: 'first', updatedAt: 1 },
    { id: 'second', updatedAt: 2 },
  ];
  expect(findLatestTarget(targets).id).toBe('second');
});

test.each([
  ['current', 'its source is unchanged', sourceTally, TREE_VOLUMES],
  ['current', 'only an older tally is left', createTally('old', 100), TREE_VOLUMES],
  ['newerTally', 'a later tally exists', createTally('new', 300), TREE_VOLUMES],
  ['tallyChanged', 'more trees were counted', createTally('source', 200, 11), TREE_VOLUMES],
  ['tallyChanged', 'a per-tree volume changed', sourceTally, { 30: 0.7 }],
])('a target is %s if %s', (expected, _, latestTally, treeVolumes) => {
  expect(getTargetFreshness(target, { latestTally, sourceTally }, treeVolumes)).toBe(expected);
});
