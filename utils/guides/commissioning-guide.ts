import type { Guide } from './guide';
import {
  GAS_PRESSURE_SECTION,
  LEGAL_CHECKS_SECTION,
  RATIO_FORMULA,
  TIGHTNESS_TEST_SECTION,
  UNSAFE_SITUATIONS_SECTION,
} from './shared-sections';

export const COMMISSIONING_GUIDE: Guide = {
  id: 'commissioning',
  title: 'Commissioning',
  summary: 'From first fill to handover',
  procedure: [
    {
      title: 'A new boiler',
      text: 'Fill in the Benchmark form that comes with the boiler as you go. The warranty depends on it.',
      steps: [
        {
          title: 'Identify and confirm',
          text: 'Confirm the gas type, flue, ventilation and condensate drain.',
          readings: 'make, model, serial number, GC number',
        },
        {
          title: 'Flush and fill',
          text: "Flush the system, add corrosion inhibitor and note the filter. Fill to the manual's pressure.",
          readings: 'system pressure (bar)',
        },
        {
          title: 'Test and purge',
          text: 'Test for tightness: pipework must show no perceptible drop. Then purge the air from the gas pipe.',
          readings: 'tightness drop (mbar)',
        },
        {
          title: 'Check the gas supply',
          text: 'Take the inlet working pressure, and gas rate the boiler at maximum.',
          readings: 'pressure (mbar), gas rate (m³/h or kW)',
        },
        {
          title: 'Analyse combustion',
          text: 'Check flue integrity: the intake air must hold no flue gas. Then sample the flue at maximum and at minimum rate.',
          readings: 'intake O₂ (%); CO (ppm), CO₂ (%) and ratio at both rates',
        },
        {
          title: 'Check performance',
          text: 'Measure the heating temperatures and, on a combi, the hot water. Only the manual gives limits for these.',
          readings: 'flow and return (°C), hot water flow (l/min), temperature rise (°C)',
        },
        {
          title: 'Hand over',
          text: 'Set the controls and show the customer how they work. Leave the manuals, sign Benchmark, make the Building Regulations notification and register the warranty.',
        },
      ],
      caveat: "This order is a suggestion. Follow the manual's where it differs.",
    },
    LEGAL_CHECKS_SECTION,
    UNSAFE_SITUATIONS_SECTION,
  ],
  reference: [
    {
      title: 'Combustion',
      text: RATIO_FORMULA,
      tables: [
        {
          columns: ['Reading', 'At most'],
          rows: [
            ['CO', '350 ppm'],
            ['CO/CO₂ ratio', '0.0040'],
          ],
        },
      ],
      caveat:
        'Use these only where the manufacturer gives no limit: theirs can be tighter. Take CO₂ and the flue integrity limit from the manual.',
    },
    GAS_PRESSURE_SECTION,
    TIGHTNESS_TEST_SECTION,
  ],
};
