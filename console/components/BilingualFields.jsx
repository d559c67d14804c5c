import { SimpleGrid, Textarea, TextInput } from '@mantine/core';
import { useTranslation } from 'react-i18next';

const SIDES = [
  { ending: 'Ar', lang: 'ar', dir: 'rtl', words: 'form.inArabic' },
  { ending: 'En', lang: 'en', dir: 'ltr', words: 'form.inEnglish' },
];

/** One text in both languages: `name="title"` edits `titleAr` and `titleEn`. With `rows` it takes several lines. */
export function BilingualFields({ form, name, label, rows, ...props }) {
  const { t } = useTranslation();
  const Field = rows ? Textarea : TextInput;
  return (
    <SimpleGrid cols={{ base: 1, xs: 2 }}>
      {SIDES.map(({ ending, words, ...language }) => (
        <Field
          key={ending}
          label={t(words, { label })}
          styles={{ input: { textAlign: 'start' } }}
          {...(rows && { autosize: true, minRows: rows, maxRows: rows * 3 })}
          {...language}
          {...props}
          {...form.getInputProps(name + ending)}
        />
      ))}
    </SimpleGrid>
  );
}
