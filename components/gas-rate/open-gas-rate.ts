import { router } from 'expo-router';
import type { GasRateSubject } from '@/utils/gas-rate/gas-rate-draft';

export function openGasRate(subject: GasRateSubject): void {
  router.push({ pathname: '/gas-rate', params: subject });
}
