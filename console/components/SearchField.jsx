import { TextInput } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { IoSearch } from 'react-icons/io5';

/** Calls `onSearch(text)` when the typing pauses, or the focus leaves. */
export function SearchField({ label, defaultValue, onSearch, ...props }) {
  const search = useDebouncedCallback(onSearch, 250);
  return (
    <TextInput
      type="search"
      w={300}
      maw="100%"
      radius="xl"
      maxLength={80}
      aria-label={label}
      placeholder={label}
      defaultValue={defaultValue ?? ''}
      leftSection={<IoSearch size={18} />}
      onChange={({ target }) => search(target.value.trim())}
      onBlur={() => search.flush()}
      {...props}
    />
  );
}
