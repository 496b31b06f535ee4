/** What differs between a test's two meter readings. */
export const READING_POSITIONS = {
  start: {
    label: 'Start reading',
    fieldName: 'startReading',
    typedEventType: 'START_TYPED',
    photoEventType: 'START_PHOTOGRAPHED',
  },
  end: {
    label: 'End reading',
    fieldName: 'endReading',
    typedEventType: 'END_TYPED',
    photoEventType: 'END_PHOTOGRAPHED',
  },
} as const;

export type ReadingPosition = keyof typeof READING_POSITIONS;
