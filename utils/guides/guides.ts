import { ANNUAL_SERVICE_GUIDE } from './annual-service-guide';
import { COMMISSIONING_GUIDE } from './commissioning-guide';
import { FAULT_FINDING_GUIDE } from './fault-finding-guide';
import { GAS_RATING_GUIDE } from './gas-rating-guide';
import type { Guide } from './guide';

/** docs/documents.md credits the source of each figure. */
export const GUIDES: Guide[] = [ANNUAL_SERVICE_GUIDE, COMMISSIONING_GUIDE, FAULT_FINDING_GUIDE, GAS_RATING_GUIDE];
