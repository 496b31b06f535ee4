/** The model's output classes that a badge can hold. Most of the others are Chinese characters. */
export interface Alphabet {
  classCount: number;
  entries: { classIndex: number; character: string }[];
}

export interface RecognizedText {
  text: string;
  /** The model's probability for each character of `text` but the spaces. */
  probabilities: number[];
}

const BLANK_CLASS_INDEX = 0;
/** The model was trained mostly on text without spaces, and seldom ranks a space first even where one is printed. */
const MIN_SPACE_PROBABILITY = 0.05;

/** The classes are the CTC blank, then the lines of `dictionary`, then the space. */
export function createAlphabet(dictionary: string): Alphabet {
  const characters = ['', ...dictionary.split('\n'), ' '];
  const entries = characters
    .map((character, classIndex) => ({ classIndex, character: character.normalize('NFKC') }))
    .filter(({ character }) => /^[!-~°è]+$/.test(character));
  return { classCount: characters.length, entries };
}

/** Greedy CTC decoding of one line. `output` holds a probability for each class at each step along the line. */
export function decodeCharacters(output: Float32Array, { classCount, entries }: Alphabet): RecognizedText {
  let text = '';
  const probabilities: number[] = [];
  let previousCharacter = '';
  let isSpacePending = false;

  for (let offset = 0; offset < output.length; offset += classCount) {
    let character = '';
    let probability = output[offset + BLANK_CLASS_INDEX]!;
    for (const entry of entries) {
      if (output[offset + entry.classIndex]! <= probability) continue;
      character = entry.character;
      probability = output[offset + entry.classIndex]!;
    }
    const spaceProbability = output[offset + classCount - 1]!;
    if (spaceProbability > probability) character = '';

    if (character === '') {
      isSpacePending ||= spaceProbability > MIN_SPACE_PROBABILITY;
    } else if (character === previousCharacter) {
      probabilities.push(Math.max(probability, probabilities.pop()!));
    } else {
      text += isSpacePending ? ` ${character}` : character;
      probabilities.push(probability);
      isSpacePending = false;
    }
    previousCharacter = character;
  }
  return { text: text.trim(), probabilities };
}
