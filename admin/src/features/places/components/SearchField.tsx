import { TextInput } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { mdiMagnify } from '@mdi/js';
import { useEffect, useRef, type ReactElement } from 'react';
import { Icon } from '@/components/Icon';
import { SEARCH_DEBOUNCE_MS } from '@/constants/timing';

const MAX_SEARCH_LENGTH = 200;

interface SearchFieldProps {
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ value, onChange }: SearchFieldProps): ReactElement {
  const inputRef = useRef<HTMLInputElement>(null);
  const reportChange = useDebouncedCallback(onChange, SEARCH_DEBOUNCE_MS);

  // `value` lags behind the keyboard, so it replaces the text only while the field has no focus.
  useEffect(() => {
    const input = inputRef.current;
    if (input && input !== document.activeElement) input.value = value;
  }, [value]);

  return (
    <TextInput
      ref={inputRef}
      type="search"
      aria-label="Search places"
      placeholder="Search name, address or keyword"
      flex="3 1 19rem"
      maxLength={MAX_SEARCH_LENGTH}
      leftSection={<Icon path={mdiMagnify} />}
      onChange={(event) => reportChange(event.currentTarget.value)}
    />
  );
}
