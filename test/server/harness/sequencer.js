const Sequencer = require('@jest/test-sequencer').default;

const isIndexTest = test => test.path.endsWith('indexes.test.ts');

/** Runs the index test last, so that it sees the queries of every other test. */
module.exports = class extends Sequencer {
  sort(tests) {
    return [...tests].sort(
      (first, second) =>
        isIndexTest(first) - isIndexTest(second) ||
        first.path.localeCompare(second.path),
    );
  }
};
