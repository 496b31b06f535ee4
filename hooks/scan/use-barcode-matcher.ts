import { useMutation } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import { useServices } from '@/hooks/use-services';
import { matchBoiler, type BoilerMatch } from '@/utils/match/match-boiler';
import { parseBarcodePayload } from '@/utils/scan/parse-barcode-payload';
import { createScanRecord, type ScanRecord } from '@/utils/scan/scan-record';
import { useCacheScanRecord } from './use-scan-record';

export interface BarcodeScan {
  /** Not yet saved. */
  scanRecord: ScanRecord;
  match: BoilerMatch;
}

/**
 * Returns the handler for decoded barcodes. The camera reports one many times a second, so only the first counts
 * until the screen is focused again.
 */
export function useBarcodeMatcher(onMatched: (scan: BarcodeScan) => void): (payload: string) => void {
  const services = useServices();
  const cacheScanRecord = useCacheScanRecord();
  const hasPayloadRef = useRef(false);
  const acceptNextPayload = useCallback(() => {
    hasPayloadRef.current = false;
  }, []);
  useFocusEffect(acceptNextPayload);

  const matchMutation = useMutation({
    mutationFn: async (payload: string) => {
      const reading = parseBarcodePayload(payload);
      const match = await matchBoiler(services.database, reading);
      const matchedModelId = match.kind === 'EXACT' ? match.boilerModel.id : null;
      const scanRecord = createScanRecord(services, { ...reading, source: 'barcode', matchedModelId });
      cacheScanRecord(scanRecord);
      return { scanRecord, match };
    },
    meta: { errorMessage: "Couldn't look up that barcode – try again, or use Search" },
  });

  return (payload) => {
    if (hasPayloadRef.current) return;
    hasPayloadRef.current = true;
    services.playTapFeedback();
    matchMutation.mutate(payload, { onSuccess: onMatched, onError: acceptNextPayload });
  };
}
