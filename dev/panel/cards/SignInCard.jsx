import { IoChevronForward, IoPerson } from 'react-icons/io5';
import { signedInAs } from '../../preview/phoneState.js';
import { Action, Card, copy, inWords } from '../controls.jsx';
import { restartApp, usePhone } from '../phoneLink.js';
import { call, useServer } from '../server.js';

const asTyped = (phone) => phone.replace('+20', '0');

async function signIn(phone) {
  const language = (usePhone.getState().deviceLanguage ?? navigator.language).startsWith('en') ? 'en' : 'ar';
  restartApp(signedInAs(await call('post', '/dev/sign-in', { phone, language })));
}

export function SignInCard() {
  const { captain } = usePhone();
  const logins = useServer('/dev/logins')?.captains ?? [];
  const sms = useServer('/dev/sms', 1000)?.items[0];

  return (
    <Card icon={IoPerson} title="Sign in" aside={captain && inWords(captain.availability)}>
      {logins.map(({ phone, label }) => (
        <Action key={phone} look="row" aria-current={phone === captain?.phone} run={() => signIn(phone)}>
          <b>{label}</b>
          <small>{asTyped(phone)}</small>
          <IoChevronForward aria-hidden />
        </Action>
      ))}
      {sms ? (
        <Action look="sms" title="Copy" run={() => copy(sms.code)}>
          <small>Last SMS code, to {asTyped(sms.phone)}</small>
          <strong>{sms.code}</strong>
        </Action>
      ) : (
        <small className="sms">Or type any Egyptian mobile number in the app. Its SMS code shows here.</small>
      )}
    </Card>
  );
}
