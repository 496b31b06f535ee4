import type { ReactElement } from 'react';
import { HomeScreen } from '@/components/home/home-screen';

export default function HomeRoute(): ReactElement {
  return <HomeScreen />;
}
