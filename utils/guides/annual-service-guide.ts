import type { Guide } from './guide';
import {
  GAS_PRESSURE_SECTION,
  LEGAL_CHECKS_SECTION,
  SERVICE_COMBUSTION_SECTION,
  TIGHTNESS_TEST_SECTION,
  UNSAFE_SITUATIONS_SECTION,
} from './shared-sections';

export const ANNUAL_SERVICE_GUIDE: Guide = {
  id: 'annual-service',
  title: 'Annual service',
  summary: 'Checks, readings and limits',
  procedure: [
    {
      title: 'The service',
      steps: [
        {
          title: 'Ask and inspect',
          text: 'Ask the customer about any problems. Look over the location, fixing, case and ventilation, and the flue along its whole length. Watch for soot, corrosion and leaks.',
        },
        {
          title: 'Check the gas supply',
          text: 'Run the boiler at maximum rate. Take the gas rate, then the inlet working pressure. On an older boiler, compare the burner pressure with the manual.',
          readings: 'gas rate (m³/h or kW), pressure (mbar)',
        },
        {
          title: 'Analyse combustion',
          text: 'Sample at maximum rate, then at minimum. If a reading fails, strip down as in step 5.',
          readings: 'CO (ppm), CO₂ (%) and ratio at both rates',
        },
        {
          title: 'Isolate',
          text: "Isolate the power and gas, and check the wiring. Release the water pressure, then compare the expansion vessel's charge with the manual.",
          readings: 'vessel charge (bar)',
        },
        {
          title: 'Strip down, if due or needed',
          text: 'Clean the burner and heat exchanger. Inspect the combustion seals, and fit a new burner door seal.',
        },
        {
          title: 'Condensate and refill',
          text: 'Clean the condensate trap, refill it and check its drain. Reassemble, and refill the system: about 1 to 2 bar is usual.',
          readings: 'system pressure (bar)',
        },
        {
          title: 'Run and check for leaks',
          text: 'Watch it ignite, and run both heating and hot water. Check for gas, flue, water and condensate leaks.',
          readings: 'tightness drop (mbar)',
        },
        {
          title: 'Finish',
          text: 'After a strip-down, analyse combustion again. Make the regulation 26(9) checks, classify any defect and fill in the service log.',
        },
      ],
      caveat: 'The order varies from one manual to another.',
    },
    LEGAL_CHECKS_SECTION,
    UNSAFE_SITUATIONS_SECTION,
  ],
  reference: [SERVICE_COMBUSTION_SECTION, GAS_PRESSURE_SECTION, TIGHTNESS_TEST_SECTION],
};
