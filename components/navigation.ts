import { router } from 'expo-router';
import type { GasRateSubject } from '@/utils/gas-rate/gas-rate-draft';
import type { Guide } from '@/utils/guides/guide';

// The routes that take parameters and are opened from several screens.

export function navigateToBoiler(id: string, scanRecordId?: string): void {
  router.push({ pathname: '/boilers/[id]', params: { id, scanRecordId } });
}

export function navigateToSearch(scanRecordId: string): void {
  router.push({ pathname: '/search', params: { scanRecordId } });
}

export function navigateToScanResult(scanRecordId: string | undefined): void {
  router.push({ pathname: '/scan-result', params: { scanRecordId } });
}

export function navigateToGasRate(subject: GasRateSubject): void {
  router.push({ pathname: '/gas-rate', params: subject });
}

export function navigateToGuide(id: Guide['id']): void {
  router.push({ pathname: '/guides/[id]', params: { id } });
}
