import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AreaList } from '../../components/areas/AreaList.js';
import { Field, Header, QueryView, SavedDataNotice, Screen } from '../../components/ui/index.js';
import { useAreas } from '../../hooks/areas/useAreas.js';
import { useChangeArea } from '../../hooks/areas/useChangeArea.js';
import { useDemand, useShortages } from '../../hooks/shifts/useDemand.js';
import { useCaptain } from '../../hooks/useAppData.js';
import { useWayBack } from '../../hooks/useWayBack.js';
import { areaRows } from '../../utils/areaRows.js';

/** Changes the captain's area. With `forProfile` it only hands the choice back to that form. */
export function AreaPickerScreen({ navigation, route }) {
  const { t } = useTranslation('areas');
  const captain = useCaptain();
  const { forProfile, areaId = captain.areaId } = route.params ?? {};
  const goBack = useWayBack();
  const query = useAreas();
  const demand = useDemand();
  const shortages = useShortages(!forProfile).areas;
  const { change, pendingId } = useChangeArea(goBack);
  const [typed, setTyped] = useState('');

  function choose(area) {
    if (forProfile) navigation.popTo('Profile', { areaId: area.id });
    else if (area.id === areaId) goBack();
    else change(area);
  }

  const header = (
    <Header title={t('title')} onBack={goBack}>
      <Field
        hideLabel
        label={t('search')}
        placeholder={t('searchHint')}
        icon="search"
        enterKeyHint="search"
        autoCorrect={false}
        value={typed}
        onChangeText={setTyped}
      />
    </Header>
  );

  return (
    <Screen form header={header} scroll={!query.data}>
      {query.data ? (
        <AreaList
          rows={areaRows(query.data, typed)}
          demand={demand}
          shortages={shortages}
          header={<SavedDataNotice query={query} />}
          selectedId={areaId}
          pendingId={pendingId}
          onChoose={choose}
        />
      ) : (
        <QueryView query={query} />
      )}
    </Screen>
  );
}
