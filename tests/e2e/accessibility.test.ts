import { LARGE_PHONE, SMALL_PHONE } from '@/dev/automation/open-app';
import { TOURS } from '@/dev/screenshots/tours';
import { auditScreen } from './support/audit-screen';
import { launchApp } from './support/launch-app';

/** These show every colour of the palette between them. */
const PALETTE_TOURS = TOURS.filter(({ name }) => ['search', 'gas-rate', 'backup'].includes(name));

describe.each([
  ['a small phone, light, high contrast', { ...SMALL_PHONE, colorScheme: 'light', highContrast: true }, TOURS],
  ['a large phone, dark, normal contrast', { ...LARGE_PHONE, colorScheme: 'dark', highContrast: false }, PALETTE_TOURS],
])('on %s', (_description, appearance, tours) => {
  test.each(tours)(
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
