import { PROBLEM_CATEGORIES } from '@sekka/core/contract/support.js';
import { useField } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { makeStyles } from '../../context/ThemeContext.js';
import { ChoiceGroup, ChoiceRow, Column, Row, Text, TextLink } from '../ui/index.js';
import { CATEGORY_LOOKS } from './categories.js';

/** Once one is chosen the others fold away, which brings the note and the photo onto the screen. */
export function CategoryField() {
  const { t } = useTranslation('support');
  const styles = useStyles();
  const [{ value }, , { setValue }] = useField('category');
  const [isFolded, setIsFolded] = useState(Boolean(value));

  function choose(category) {
    setValue(category);
    setIsFolded(!isFolded);
  }

  return (
    <Column gap="xxs">
      <Row justify="space-between" style={styles.heading}>
        <Text variant="label">{t('report.what')}</Text>
        {isFolded && <TextLink label={t('report.change')} onPress={() => setIsFolded(false)} />}
      </Row>
      <ChoiceGroup label={t('report.what')}>
        {(isFolded ? [value] : PROBLEM_CATEGORIES).map((category) => (
          <ChoiceRow
            key={category}
            icon={CATEGORY_LOOKS[category].icon}
            label={t(`category.${category}`)}
            selected={category === value}
            onPress={() => choose(category)}
          />
        ))}
      </ChoiceGroup>
    </Column>
  );
}

const useStyles = makeStyles(({ size, space }) => ({ heading: { minHeight: size.target, marginTop: -space.md } }));
