import type { Guide } from './guide';
import {
  GAS_PRESSURE_SECTION,
  LEGAL_CHECKS_SECTION,
  SERVICE_COMBUSTION_SECTION,
  TIGHTNESS_TEST_SECTION,
  UNSAFE_SITUATIONS_SECTION,
} from './shared-sections';

export const FAULT_FINDING_GUIDE: Guide = {
  id: 'fault-finding',
  title: 'Fault finding',
  summary: 'Supplies and electrical checks',
  procedure: [
    {
      title: 'A breakdown',
      steps: [
        {
          title: 'Note the symptoms',
          text: 'Ask what went wrong, and read the display.',
          readings: 'the complaint, the fault code',
        },
        {
          title: 'Confirm the supplies',
          text: 'Check that the boiler has power, gas and water.',
          readings: 'inlet working pressure (mbar), system pressure (bar)',
        },
        {
          title: 'Test with the power off',
          text: 'Earth continuity should be below 1 Ω. There should be no short circuit from live to neutral, and live to earth should read open circuit.',
          readings: 'earth continuity (Ω)',
        },
        {
          title: 'Test polarity with the power on',
          text: 'Expect about 240 V AC from live to neutral and from live to earth, and 0 to 15 V AC from neutral to earth.',
          readings: 'the three voltages (V AC)',
        },
        {
          title: 'Diagnose and repair',
          text: "Work through the fault finding in this boiler's manual. If you disturb any wiring, repeat steps 3 and 4.",
          readings: 'the cause, the repair, the parts',
        },
        {
          title: 'Prove it safe',
          text: 'Test for tightness if you opened a gas joint. Make the regulation 26(9) checks, with a gas rate and a combustion analysis.',
          readings: 'tightness drop (mbar), gas rate, CO (ppm), CO₂ (%), ratio',
        },
        {
          title: 'Record the outcome',
          text: 'Note whether it is safe, At Risk or Immediately Dangerous, any warning notice and any return visit.',
        },
      ],
      caveat: "This order is a suggestion. Follow the manual's where it differs.",
    },
    LEGAL_CHECKS_SECTION,
    UNSAFE_SITUATIONS_SECTION,
  ],
  reference: [
    {
      title: 'Electrical checks',
      tables: [
        {
          columns: ['Power off', 'Expect'],
          rows: [
            ['Earth continuity', 'Below 1 Ω'],
            ['Live to neutral', 'No short circuit'],
            ['Live to earth', 'Open circuit'],
          ],
        },
        {
          columns: ['Power on', 'Expect'],
          rows: [
            ['Live to neutral', 'About 240 V AC'],
            ['Live to earth', 'About 240 V AC'],
            ['Neutral to earth', '0 to 15 V AC'],
          ],
        },
      ],
      caveat: "These are typical figures. Use the manual's where it gives them.",
    },
    SERVICE_COMBUSTION_SECTION,
    GAS_PRESSURE_SECTION,
    TIGHTNESS_TEST_SECTION,
  ],
};
