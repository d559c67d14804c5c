import { IoLockOpen } from 'react-icons/io5';
import { Card, Choice, inWords, Switch } from '../controls.jsx';
import { leaveAndReturn, setPhone, usePhone } from '../phoneLink.js';

const STATUSES = { undetermined: 'Allow when asked', granted: 'Allowed', denied: 'Denied', blocked: 'Denied for good' };
const LOCATION_STATUSES = { ...STATUSES, approximate: 'Approximate only' };
const SWITCHES = {
  gpsEnabled: 'GPS',
  offersRing: 'The offer channel rings',
  batteryOptimised: 'Battery optimisation',
  hasPowerManager: "A maker's power manager",
};

/** On a real phone these are changed in the system's settings, from which the captain then returns. */
function changeInSettings(changes) {
  setPhone(changes);
  leaveAndReturn();
}

const setPermission = (kind, status) =>
  changeInSettings({
    permissions: { [kind]: status },
    answers: { [kind]: status === 'undetermined' ? 'granted' : status },
  });

export function PermissionsCard() {
  const phone = usePhone();
  return (
    <Card icon={IoLockOpen} title="Permissions">
      {Object.entries(phone.permissions).map(([kind, status]) => (
        <Choice
          key={kind}
          label={inWords(kind)}
          value={status}
          options={kind === 'location' ? LOCATION_STATUSES : STATUSES}
          set={(chosen) => setPermission(kind, chosen)}
        />
      ))}
      {Object.entries(SWITCHES).map(([name, label]) => (
        <Switch key={name} label={label} on={phone[name]} set={(isOn) => changeInSettings({ [name]: isOn })} />
      ))}
    </Card>
  );
}
