import type { ReactElement } from 'react';
import appConfig from '@/app.json';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';

const ABOUT_SECTIONS = [
  {
    title: `Flueprint ${appConfig.expo.version}`,
    paragraphs: [
      "For registered gas engineers. The data badge and the manufacturer's instructions always come before anything shown here.",
    ],
  },
  {
    title: 'Data sources',
    paragraphs: [
      "Boiler facts come from the Product Characteristics Database (Crown copyright), BoilerManuals.com (CC BY 4.0), the gas-rate-calc project and manufacturers' documents. The manufacturers have not checked them.",
      "Bosch's factory code table was published for its Junkers brand. Worcester has not confirmed it.",
      'The typeface is Atkinson Hyperlegible, by the Braille Institute.',
    ],
  },
  {
    title: 'Privacy',
    paragraphs: [
      "There is no account. Jobs, addresses and your details are kept only on this phone, in the phone's own backup, and in any file that you share.",
      'When you have signal, a badge photo is sent to our server to be read, without location data. The server keeps no photo, text or serial number. Meter photos never leave the phone.',
      'Photos are deleted from the app when the scan ends.',
    ],
  },
];

export function AboutScreen(): ReactElement {
  return (
    <Screen title="About">
      {ABOUT_SECTIONS.map(({ title, paragraphs }) => (
        <Section key={title} title={title}>
          <Card>
            {paragraphs.map((paragraph) => (
              <AppText key={paragraph}>{paragraph}</AppText>
            ))}
          </Card>
        </Section>
      ))}
    </Screen>
  );
}
