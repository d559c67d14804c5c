import { useFormat } from '../../context/FormatContext.js';
import { ChoiceGroup, ChoiceRow, Column, Text } from '../ui/index.js';

export function QuizQuestion({ question, choice, onChoose }) {
  const { localized } = useFormat();
  const asked = localized(question, 'text');
  return (
    <Column gap="xl">
      <Text role="heading" aria-level={2} aria-live="polite" variant="heading">
        {asked}
      </Text>
      <ChoiceGroup label={asked}>
        {question.options.map((option, place) => (
          <ChoiceRow
            key={place}
            label={localized(option, 'text')}
            selected={place === choice}
            onPress={() => onChoose(place)}
          />
        ))}
      </ChoiceGroup>
    </Column>
  );
}
