import { COURSES, PHASES } from '../domain/catalog';
import { detectLanguage } from '../domain/text';
import { getSituationTree } from './situations';

const TREE_KEYS = COURSES.flatMap(course => PHASES.map(phase => [course, phase]));
const MAX_PATH_LENGTH = 5;

/** Returns the node ids of every path. A path that does not end is cut just past the maximum. */
function listPaths(tree, path = [tree.rootNodeId]) {
  if (path.length > MAX_PATH_LENGTH) return [path];
  const node = tree.nodes.find(({ id }) => id === path.at(-1));
  return node.options.flatMap(({ nextNodeId }) =>
    nextNodeId ? listPaths(tree, [...path, nextNodeId]) : [path],
  );
}

function listLinks(tree) {
  return tree.nodes.map(node => [
    node.id,
    node.options.map(option => [option.id, option.nextNodeId]),
  ]);
}

describe.each(TREE_KEYS)('%s phase %i', (course, phase) => {
  test('has the same nodes, options and links in both languages', () => {
    expect(listLinks(getSituationTree('ja', course, phase))).toEqual(
      listLinks(getSituationTree('en', course, phase)),
    );
  });

  describe.each(['en', 'ja'])('in %s', language => {
    const tree = getSituationTree(language, course, phase);
    const paths = listPaths(tree);
    const lines = tree.nodes.flatMap(node => [
      node.customerLine,
      ...node.options.map(option => option.text),
    ]);

    test('every path ends after 3 to 5 steps', () => {
      expect(paths.filter(path => path.length < 3 || path.length > MAX_PATH_LENGTH)).toEqual([]);
    });

    test('has at least 8 nodes, all reachable', () => {
      expect(tree.nodes.length).toBeGreaterThanOrEqual(8);
      expect(new Set(paths.flat()).size).toBe(tree.nodes.length);
    });

    test('every node offers 3 or 4 different approaches', () => {
      for (const { options } of tree.nodes) {
        expect([3, 4]).toContain(options.length);
        expect(new Set(options.map(option => option.approach)).size).toBe(options.length);
      }
    });

    test('every line can be spoken as it stands, in its language', () => {
      expect(
        lines.filter(line => /[{}[\]_〇○]/.test(line) || detectLanguage(line) !== language),
      ).toEqual([]);
    });

    test('has all five review notes', () => {
      const filledNames = Object.keys(tree.reviewNotes).filter(
        name => tree.reviewNotes[name].length > 0,
      );

      expect(filledNames).toEqual(['feeling', 'aim', 'works', 'avoid', 'signal']);
    });
  });
});
