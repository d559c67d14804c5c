import { NativeSelect } from '@mantine/core';

/** Narrows a list. Its first choice, `all`, is no filter and gives null. */
export const FilterSelect = ({ label, all, values, wordsOf, value, onChange }) => (
  <NativeSelect
    aria-label={label}
    radius="xl"
    maw={260}
    data={[{ value: '', label: all }, ...values.map((each) => ({ value: String(each), label: wordsOf(each) }))]}
    value={value ?? ''}
    onChange={({ target }) => onChange(target.value || null)}
  />
);
