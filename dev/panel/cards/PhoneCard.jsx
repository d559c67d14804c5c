import { IoPhonePortrait } from 'react-icons/io5';
import { Action, Card, Choice, Switch } from '../controls.jsx';
import { reinstallApp, restartApp, setPhone, usePhone } from '../phoneLink.js';

const CAMERA_MODES = {
  sample: 'A sample photo',
  chooser: 'My own file',
  cancel: 'Nothing: I cancel',
  killed: 'A photo on restart',
};

export function PhoneCard() {
  const { network, onScreen, camera, deviceLanguage } = usePhone();
  return (
    <Card icon={IoPhonePortrait} title="Phone">
      <Switch label="Cut the network" on={!network} set={(isCut) => setPhone({ network: !isCut })} />
      <Switch label="Leave for another app" on={!onScreen} set={(hasLeft) => setPhone({ onScreen: !hasLeft })} />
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
        <Action run={restartApp}>Restart the app</Action>
        <Action run={reinstallApp}>Fresh install</Action>
      </div>
    </Card>
  );
}
