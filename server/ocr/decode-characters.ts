import { range, sumBy } from 'es-toolkit';

/** The model's output classes that a badge can hold. Most of the others are Chinese characters. */
export interface Alphabet {
  classCount: number;
  zeroClassIndex: number;
  entries: AlphabetEntry[];
}

interface AlphabetEntry {
  classIndex: number;
  character: string;
  /** Includes its own. Counted apart, 0 and O could each lose to the gap between characters, and neither be read. */
  lookalikeClassIndexes: number[];
}

export interface RecognizedText {
  text: string;
  /** The model's probability for each letter and digit of `text`. */
  probabilities: number[];
  /** The probability of the least certain decision to read, or to leave out, a letter or digit. */
  certainty: number;
}

/** The likeliest character at one position along a line. */
interface Step {
  character: string;
  probability: number;
  /** Whether the character is likelier than a gap or a space. */
  isRead: boolean;
  isSpace: boolean;
}

/** The model was trained mostly on text without spaces, and seldom ranks a space first even where one is printed. */
const MIN_SPACE_PROBABILITY = 0.05;
/** Label printers slash or dot their zeros, which the model is inclined to read as 8 or 6. */
const ZERO_WEIGHT = 6;
const LETTER_OR_DIGIT = /[a-z\d]/i;

/** The classes are the CTC blank, then the lines of `dictionary`, then the space. */
export function createAlphabet(dictionary: string): Alphabet {
  const characters = ['', ...dictionary.split('\n'), ' '];
  const entries = characters
    .map((character, classIndex) => ({ classIndex, character: character.normalize('NFKC') }))
    .filter(({ character }) => /^[!-~°è]+$/.test(character));
  const getShape = (character: string): string => character.toUpperCase().replace('O', '0').replace(/[IL]/, '1');
  return {
    classCount: characters.length,
    zeroClassIndex: characters.indexOf('0'),
    entries: entries.map((entry) => ({
      ...entry,
      lookalikeClassIndexes: entries
        .filter(({ character }) => getShape(character) === getShape(entry.character))
        .map(({ classIndex }) => classIndex),
    })),
  };
}

/** Greedy CTC decoding of one line. `output` holds a probability for each class at each step along the line. */
export function decodeCharacters(output: Float32Array, alphabet: Alphabet): RecognizedText {
  const { classCount } = alphabet;
  const steps = range(0, output.length, classCount).map((offset) =>
    readStep(output.subarray(offset, offset + classCount), alphabet),
  );

  let text = '';
  let certainty = 1;
  const probabilities: number[] = [];
  for (const { character, probability, isRead, isSpace } of collapseRepeats(steps)) {
    if (isRead) text += character;
    else if (isSpace) text += ' ';
    if (!LETTER_OR_DIGIT.test(character)) continue;
    if (isRead) probabilities.push(probability);
    certainty = Math.min(certainty, isRead ? probability : 1 - probability);
  }
  return { text: text.replace(/ +/g, ' ').trim(), probabilities, certainty };
}

function readStep(probabilityByClass: Float32Array, { classCount, zeroClassIndex, entries }: Alphabet): Step {
  let bestEntry = entries[0]!;
  for (const entry of entries) {
    if (probabilityByClass[entry.classIndex]! > probabilityByClass[bestEntry.classIndex]!) bestEntry = entry;
  }
  const probability = sumBy(bestEntry.lookalikeClassIndexes, (classIndex) => probabilityByClass[classIndex]!);
  const isMarkedZero =
    /[68]/.test(bestEntry.character) && ZERO_WEIGHT * probabilityByClass[zeroClassIndex]! > probability;
  const character = isMarkedZero ? '0' : bestEntry.character;
  const spaceProbability = probabilityByClass[classCount - 1]!;
  const isRead = probability > Math.max(probabilityByClass[0]!, spaceProbability);
  return { character, probability, isRead, isSpace: spaceProbability > MIN_SPACE_PROBABILITY };
}

/** A character spans several steps. Keeps its highest probability, and clears its traces in the gaps beside it. */
function collapseRepeats(steps: Step[]): Step[] {
  const collapsedSteps: Step[] = [];
  steps.forEach((step, index) => {
    const isSameCharacter = (other?: Step): boolean => other?.isRead === true && other.character === step.character;
    const previousStep = collapsedSteps.at(-1);
    if (!step.isRead) {
      const isTrace = isSameCharacter(previousStep) || isSameCharacter(steps[index + 1]);
      collapsedSteps.push(isTrace ? { ...step, probability: 0 } : step);
    } else if (previousStep && isSameCharacter(previousStep)) {
      previousStep.probability = Math.max(previousStep.probability, step.probability);
    } else {
      collapsedSteps.push(step);
    }
  });
  return collapsedSteps;
}
