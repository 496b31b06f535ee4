import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';

const DEBOUNCE_DELAY_MS = 100;

/** Returns a search box's text once typing pauses. */
export function useDebouncedText(text: string): string {
  const [debouncedText, setDebouncedText] = useState(text);
  const updateText = useMemo(() => debounce(setDebouncedText, DEBOUNCE_DELAY_MS), []);

  useEffect(() => {
    updateText(text);
    return () => updateText.cancel();
  }, [text, updateText]);

  return debouncedText;
}
