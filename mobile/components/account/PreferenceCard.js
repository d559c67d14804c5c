import { useServices } from '../../context/ServicesContext.js';
import { usePreferences } from '../../hooks/useAppData.js';
import { Card, ChoiceGroup, ChoiceRow, Column, Hint, SectionTitle } from '../ui/index.js';

/** The choices of the preference called `name`. Each option is `{ value, label, icon }`. */
export function PreferenceCard({ name, title, hint, options }) {
  const { preferences } = useServices();
  const chosen = usePreferences()[name];
  return (
    <Column gap="sm">
      <SectionTitle title={title} />
      <Card>
        <ChoiceGroup label={title}>
          {options.map(({ value, ...look }) => (
            <ChoiceRow
              key={value}
              {...look}
              selected={value === chosen}
              onPress={() => preferences.choose({ [name]: value })}
            />
          ))}
        </ChoiceGroup>
        <Hint>{hint}</Hint>
      </Card>
    </Column>
  );
}
