import type { ReactElement } from 'react';
import { ScanScreen } from '@/components/scan/scan-screen';

export default function ScanRoute(): ReactElement {
  return <ScanScreen />;
}
