import { IoPhonePortrait } from 'react-icons/io5';
import { Action, Card, Choice, Switch } from '../controls.jsx';
import { reinstallApp, restartApp, setPhone, usePhone } from '../phoneLink.js';

const CAMERA_MODES = {
  sample: 'A sample photo',
  chooser: 'My own file',
  cancel: 'Nothing: I cancel',
  killed: 'A photo on restart',
  stuck: 'No answer, ever',
};

function destroyActivity() {
  setPhone({ hasActivity: false });
  return 'The app works on with no view. Return from the other app to get a new one.';
}

export function PhoneCard() {
  const { network, onScreen, locked, camera, deviceLanguage } = usePhone();
  return (
    <Card icon={IoPhonePortrait} title="Phone">
      <Switch label="Cut the network" on={!network} set={(isCut) => setPhone({ network: !isCut })} />
      <Switch label="Leave for another app" on={!onScreen} set={(hasLeft) => setPhone({ onScreen: !hasLeft })} />
      <Switch
        label="Lock the phone"
        on={locked}
        set={(isOn) => setPhone(isOn ? { locked: true } : { onScreen: true })}
      />
      <Choice
        label="The camera gives"
        value={camera}
        options={CAMERA_MODES}
        set={(mode) => setPhone({ camera: mode })}
      />
      <Choice
        label="System language"
        value={deviceLanguage ?? ''}
        options={{ '': "The browser's", ar: 'العربية', en: 'English' }}
        set={(language) => restartApp({ deviceLanguage: language || null })}
      />
      <div className="chips">
        <Action run={destroyActivity}>Destroy the activity</Action>
        <Action run={restartApp}>Kill and restart the app</Action>
        <Action run={reinstallApp}>Fresh install</Action>
      </div>
    </Card>
  );
}
