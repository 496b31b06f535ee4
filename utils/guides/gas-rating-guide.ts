import { GAS_PROPERTIES } from '@/utils/gas-rate/gas-properties';
import type { Guide } from './guide';

export const GAS_RATING_GUIDE: Guide = {
  id: 'gas-rating',
  title: 'Gas rating',
  summary: 'Method and look-up tables',
  procedure: [
    {
      title: 'At the meter',
      steps: [
        {
          title: 'Prepare',
          text: 'Turn off every other gas appliance. Run the boiler at maximum rate (on a combi, open the hot taps fully) and let it settle for about 10 minutes.',
        },
        {
          title: 'Metric meter: read, time, read',
          text: "Time 1 minute (Gas Safe Technical Bulletin 162) or the traditional 2. If you wait for the next digit to change, count the extra seconds too. A smart meter's normal display lags, so use that make's test mode.",
          readings: 'both readings (m³), time (seconds)',
        },
        {
          title: 'Imperial meter: time the test dial',
          text: 'Time one full turn of the small dial. Check its size: 0.5, 1, 2 or 5 ft³, and in homes mostly 1 or 2. The main digits are too coarse for a short test.',
          readings: 'dial size (ft³), time (seconds)',
        },
        {
          title: 'Compare with the data badge',
          text: 'Compare with the heat input, never the output. Check whether the badge is gross or net: mixing them puts you about 10 % out. If the manual gives m³/h, you can compare that directly.',
        },
      ],
    },
    {
      title: 'How close is close enough?',
      text: "Flueprint turns amber beyond 10 % either way, and from 5 % high it asks you to check the manual's limit.",
      caveat:
        "We know of no universal tolerance. Some engineers work to 5 % over and 10 % under, others to 5 % or 10 % either way. The manual's limit decides.",
    },
  ],
  reference: [
    {
      title: 'The formula',
      steps: [
        { title: 'Flow', text: 'm³/h = m³ used × 3600 ÷ seconds. One ft³ is 0.0283168 m³.' },
        { title: 'Gross input', text: 'Gross kW = m³/h × calorific value (CV) ÷ 3.6.' },
        { title: 'Net input', text: 'Net kW = gross kW ÷ the divisor for the gas.' },
      ],
      tables: [
        {
          columns: ['Gas', 'Usual CV (MJ/m³)', 'Divisor'],
          rows: Object.values(GAS_PROPERTIES).map((gas) => [
            gas.label,
            String(gas.defaultCvMJ),
            String(gas.grossToNetDivisor),
          ]),
        },
      ],
      caveat:
        'Natural gas really varies from 37.5 to 43.0 MJ/m³, and the gas bill shows the local value. LPG here means propane. A calculator that uses 39.5 and the billing correction reads about 4 % higher than Flueprint does at 38.76.',
    },
  ],
};
