import { buildTolerantPattern } from '@/utils/ocr/ocr-text';

/** 'otherNumber' marks a number that must not be taken for a GC number or a serial number. */
export type LabelKind = 'gcNumber' | 'serial' | 'fdCode' | 'gasSetting' | 'otherNumber' | 'manufacturer' | 'model';

interface LabelMatch {
  kind: LabelKind;
  startIndex: number;
  endIndex: number;
}

function buildPhrasesPattern(...phrases: string[]): string {
  return `(?:${phrases.map(buildTolerantPattern).join('|')})`;
}

function buildWordPattern(pattern: string): string {
  return `(?<![a-z])(?:${pattern})(?![a-z])`;
}

const GAP = '[ .,:-]{0,3}';
/** "Number", "No", "Nr", "N°" and their misreadings. */
const NUMBER = `${GAP}(?:nu[a-z]{1,3}ers?|nos(?![a-z])|n[o0°]|n[a-z]?(?![a-z]))`;
const OPTIONAL_SUFFIX = `(?:${NUMBER}|${GAP}(?:code|ref(?:erence)?|id)(?![a-z]))?`;
/** Covers "G.C. Appliance No.". In "GC NG 47…" the N begins the name of the gas. */
const GC_SUFFIX = `(?:(?=${GAP}N\\.?G)|${GAP}[a-z]{3,10}${GAP}(?:number|n[o0])|${OPTIONAL_SUFFIX})`;
const SETTING_VERB = buildPhrasesPattern('set', 'adjusted', 'regulated', 'configured', 'equipped', 'converted');

/** Where two labels start at one index, the earlier entry wins. */
const LABEL_PATTERNS: [LabelKind, string[]][] = [
  [
    'gcNumber',
    [
      `(?:gas${GAP})?(?:${buildPhrasesPattern('council')}|counci)${GC_SUFFIX}`,
      // GC2000iW is one of Worcester's type codes.
      `(?<![a-z])G${GAP}C(?![a-mo-z]|\\d{4}i)${GC_SUFFIX}`,
      `G${GAP}C${NUMBER}`,
      // With "No." after them, the initials may be misread.
      `(?<![a-z0-9])[GC6]${GAP}[CG]${NUMBER}`,
    ],
  ],
  [
    'serial',
    [
      // "Serial" with a letter lost, and "Serien-Nr", but not "material".
      `(?:[s5]er[a-z1]?a[il1]|ser[il1]a|ser[il1]en?(?=${NUMBER})|(?<![a-z]{2})er[il1]a[il1])${OPTIONAL_SUFFIX}`,
      `(?<![a-z])(?:ser|s|fabr?|unit|works)${GAP}(?:number|n[o0r°])`,
      `${buildPhrasesPattern('factory', 'production', 'manufacturing', 'appliance', 'boiler')}${GAP}(?:number|n[o0])`,
      '(?<![a-z])S ?/ ?N(?:o(?![a-z]))?',
      buildWordPattern('S[.I]?N|matr(?:icola)?'),
    ],
  ],
  // Not the start of a word or of a long number.
  ['fdCode', [`(?<![a-z])F\\.?D(?:${GAP}(?:code|no))?(?![a-z](?!\\d\\d\\b)|\\d{5})`]],
  [
    'gasSetting',
    [
      // "Can be converted to LPG" says nothing about the present setting.
      `(?<!be.{0,2})${SETTING_VERB}${GAP}(?:up ?)?(?:for|to)`,
      buildPhrasesPattern(
        'factory set',
        'preset',
        'for use with',
        'for use on',
        'gas type',
        'type of gas',
        'gas setting',
      ),
    ],
  ],
  [
    'otherNumber',
    [
      `${buildPhrasesPattern('product', 'prod', 'art', 'part', 'order', 'item', 'cert')}(?:${NUMBER}|${GAP}(?:code|id))`,
      buildWordPattern(
        'art|article|part|p/n|order|item|batch|lot|(?<!logic ?)code|ref|ean|certificate|(?<!\\d)ce|pin|date',
      ) + OPTIONAL_SUFFIX,
      buildWordPattern('tel|telephone|phone|fax|helpline') + OPTIONAL_SUFFIX,
    ],
  ],
  ['manufacturer', [buildPhrasesPattern('manufactured by', 'manufacturer', 'made by'), '^(?:make|brand)(?![a-z])']],
  [
    'model',
    [
      `(?:(?:boiler|appliance) ?)?${buildPhrasesPattern('model')}(?:${GAP}name|${GAP}(?:number|no\\b)| ?/ ?type)?`,
      '^(?:boiler|appliance|product|trade)(?: ?(?:name|type)|(?![a-z]))',
      '^(?:type|typ\\b|designation)',
      buildWordPattern('mod'),
    ],
  ],
];

const LABEL_PATTERN = new RegExp(LABEL_PATTERNS.map(([, patterns]) => `(${patterns.join('|')})`).join('|'), 'gi');

/** Letters such as CE or FD can begin a serial number. */
const SERIAL_START = /^[ .:#]*[a-z]{2,4}[ -]?\d{5}/i;

/** `matchAll` would copy the pattern, and V8 compiles a copy again after each garbage collection: 20 ms a photo. */
function matchLabels(text: string): RegExpExecArray[] {
  const matches = [];
  for (let match = LABEL_PATTERN.exec(text); match; match = LABEL_PATTERN.exec(text)) matches.push(match);
  return matches;
}

export function findLabels(text: string): LabelMatch[] {
  const labels = matchLabels(text).flatMap((match) =>
    LABEL_PATTERNS.filter((_, index) => match[index + 1] !== undefined).map(([kind]) => ({
      kind,
      startIndex: match.index,
      endIndex: match.index + match[0].length,
    })),
  );
  return labels.filter((label, index) => {
    const previousLabel = labels[index - 1];
    if (previousLabel?.kind !== 'serial') return true;
    const serialStart = SERIAL_START.exec(text.slice(previousLabel.endIndex))?.[0] ?? '';
    return label.startIndex >= previousLabel.endIndex + serialStart.length;
  });
}
