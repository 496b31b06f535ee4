import type { GuideSection } from './guide';

export const LEGAL_CHECKS_SECTION: GuideSection = {
  title: 'After any work: regulation 26(9)',
  text: 'The Gas Safety (Installation and Use) Regulations 1998 require four checks: the flue; the air supply; the operating pressure, the heat input or both; and safe operation. Report any defect to the person responsible for the property.',
};

export const UNSAFE_SITUATIONS_SECTION: GuideSection = {
  title: 'Unsafe situations',
  text: 'Classify a defect by IGEM/G/11. Both classes get a warning notice, and normally a do-not-use label.',
  tables: [
    {
      columns: ['Class', 'Action'],
      rows: [
        [
          'Immediately Dangerous (ID)',
          'A danger now. Disconnect, with permission. If that is refused, call the gas emergency service.',
        ],
        ['At Risk (AR)', 'Could become dangerous. Turn off, with permission.'],
      ],
    },
  ],
};

export const RATIO_FORMULA = 'Ratio = CO in ppm ÷ (CO₂ in % × 10,000). So 40 ppm at 8 % is 0.0005.';

export const SERVICE_COMBUSTION_SECTION: GuideSection = {
  title: 'Combustion',
  text: RATIO_FORMULA,
  tables: [
    {
      columns: ['CO/CO₂ ratio', 'Meaning'],
      rows: [
        ['Below 0.004', 'Burning cleanly'],
        ['0.004 to 0.008', 'Investigate and clean'],
        ['Above 0.008', 'Needs major work. Do not leave in use without checking.'],
      ],
    },
  ],
  caveat: "A manufacturer's CO and ratio limits can be tighter. CO₂ is set for each model, so take it from the manual.",
};

export const GAS_PRESSURE_SECTION: GuideSection = {
  title: 'Working pressure',
  text: 'A low pressure at the boiler is not necessarily unsafe if the gas rate and combustion are right.',
  tables: [
    {
      columns: ['Where', 'Nominal'],
      rows: [
        ['Meter, natural gas', '21 mbar'],
        ['Boiler, natural gas', '20 mbar'],
        ['Boiler, propane', '37 mbar'],
      ],
    },
  ],
  caveat:
    'These are not pass limits. The manual gives the minimum at the boiler, and IGEM/G/13 the range at the meter.',
};

export const TIGHTNESS_TEST_SECTION: GuideSection = {
  title: 'Tightness test',
  text: 'IGEM/UP/1B Edition 4 is compulsory from 1 October 2026. Its permitted drop depends on the installation volume, not the meter size. The test pressures below are for natural gas.',
  steps: [
    { title: 'Let-by', text: 'Check the supply valve for 1 minute at 7 to 10 mbar.' },
    { title: 'Stabilise', text: 'Wait 1 minute at 20 mbar.' },
    {
      title: 'Test',
      text: 'Watch the gauge for 2 minutes. Pipework alone must show no perceptible drop (0.25 mbar on a water gauge). The tables are for an installation with appliances connected.',
    },
  ],
  tables: [
    {
      columns: ['Natural gas volume', 'Permitted drop'],
      rows: [
        ['Up to 0.005 m³', '8 mbar'],
        ['Up to 0.010 m³', '4 mbar'],
        ['Up to 0.015 m³', '2.5 mbar'],
        ['Up to 0.035 m³', '1 mbar'],
      ],
    },
    {
      columns: ['LPG volume', 'Permitted drop'],
      rows: [
        ['Up to 0.0025 m³', '2 mbar'],
        ['Up to 0.005 m³', '1 mbar'],
        ['Up to 0.010 m³', '0.5 mbar'],
        ['Larger', 'None'],
      ],
    },
  ],
  caveat:
    'The permitted drops come from one published summary, not from the standard. Check IGEM/UP/1B before you accept any drop.',
};
