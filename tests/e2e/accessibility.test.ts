import { LARGE_PHONE, SMALL_PHONE } from '@/dev/automation/open-app';
import { TOURS } from '@/dev/screenshots/tours';
import { auditScreen } from './support/audit-screen';
import { launchApp } from './support/launch-app';

describe.each([
  ['a small phone, light, high contrast', { ...SMALL_PHONE, colorScheme: 'light', highContrast: true }],
  ['a large phone, dark, normal contrast', { ...LARGE_PHONE, colorScheme: 'dark', highContrast: false }],
])('on %s', (_description, appearance) => {
  test.each(TOURS)(
    'every state of $name passes the audit with no console error',
    async ({ runTour, cameraFileName }) => {
      const app = await launchApp({ cameraFileName, appearance });
      const problems = [];

      await runTour(app, async (stateName) => {
        for (const problem of await auditScreen(app.page)) problems.push(`${stateName}: ${problem}`);
      });

      expect([...problems, ...app.consoleErrors]).toEqual([]);
    },
  );
});
