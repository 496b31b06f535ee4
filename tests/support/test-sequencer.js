const Sequencer = require('@jest/test-sequencer').default;
const { sortBy } = require('es-toolkit');

/** With no recorded durations Jest runs the smallest files last, and one of those takes the longest. */
module.exports = class AuditFirstSequencer extends Sequencer {
  sort(tests) {
    return sortBy(super.sort(tests), [(test) => !test.path.endsWith('accessibility.test.ts')]);
  }
};
