import type { ReactElement } from 'react';
import { AboutScreen } from '@/components/settings/about-screen';

export default function AboutRoute(): ReactElement {
  return <AboutScreen />;
}
