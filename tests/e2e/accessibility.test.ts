import { partition } from 'es-toolkit';
import { SMALL_PHONE } from '@/dev/automation/open-app';
import { TOURS } from '@/dev/screenshots/tours';
import { auditScreen } from './support/audit-screen';
import { launchApp } from './support/launch-app';

// Each group shows every colour of the palette.
const [DARK_TOURS, LIGHT_TOURS] = partition(TOURS, ({ name }) => ['search', 'gas-rate', 'backup'].includes(name));

describe.each([
  ['light, high contrast', { ...SMALL_PHONE, colorScheme: 'light', highContrast: true }, LIGHT_TOURS],
  ['dark, normal contrast', { ...SMALL_PHONE, colorScheme: 'dark', highContrast: false }, DARK_TOURS],
])('on a small phone, %s', (_description, appearance, tours) => {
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
