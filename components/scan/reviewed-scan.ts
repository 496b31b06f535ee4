import type { BoilerModel } from '@/utils/catalogue/boiler-model';
import type { BoilerMatch } from '@/utils/catalogue/match-boiler';
import type { ScanRecord } from '@/utils/scan/scan-record';

/** A scan with the engineer's edits, matched against the catalogue and not yet saved. */
export interface ReviewedScan {
  scanRecord: ScanRecord;
  match: BoilerMatch;
  /** Null unless the match is exact. */
  boilerModel: BoilerModel | null;
}

/** Validates and matches Scan Result's fields. It calls `onReviewed` only when they are valid. */
export type SubmitScan = (onReviewed: (scan: ReviewedScan) => void) => void;

export interface ScanActionProps {
  submitScan: SubmitScan;
  /** Called once the fields are stored, so that Back no longer asks about them. */
  onSaved: () => void;
}
