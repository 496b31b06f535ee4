export interface GuideStep {
  title: string;
  text: string;
  /** The readings to write down, with their units. */
  readings?: string;
}

export interface GuideTable {
  columns: string[];
  /** One cell for each column. */
  rows: string[][];
}

/** Its parts appear in this order. */
export interface GuideSection {
  title: string;
  text?: string;
  steps?: GuideStep[];
  tables?: GuideTable[];
  /** How far the section's figures can be relied on. */
  caveat?: string;
}

export interface Guide {
  id: 'annual-service' | 'commissioning' | 'fault-finding' | 'gas-rating';
  title: string;
  summary: string;
  /** What to do, in order. */
  procedure: GuideSection[];
  /** Limits and figures to look up. */
  reference: GuideSection[];
}
