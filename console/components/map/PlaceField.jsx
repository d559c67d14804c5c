import { useTranslation } from 'react-i18next';
import { mistyped } from '../../utils/formErrors.js';
import { isInEgypt, parsePlace, writePlace } from '../../utils/places.js';
import { TypedField } from '../TypedFields.jsx';

/** A `{ lat, lng }` in Egypt, typed as coordinates or pasted as a map link. */
export function PlaceField(props) {
  const { t } = useTranslation('orders');
  function read(text) {
    const place = parsePlace(text);
    return place && !isInEgypt(place) ? mistyped(t('create.notInEgypt')) : place;
  }
  return (
    <TypedField
      placeholder={t('create.pinShape')}
      problem={t('create.pinProblem')}
      read={read}
      write={writePlace}
      {...props}
    />
  );
}
