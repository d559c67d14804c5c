import { HOUR } from '@sekka/core/rules/time.js';
import { IoOpenOutline, IoShieldCheckmark } from 'react-icons/io5';
import { Action, Card, copy, inWords, Switch } from '../controls.jsx';
import { usePhone } from '../phoneLink.js';
import { callAsStaff, useConfig, useServer } from '../server.js';

const REASONS = {
  ar: { document: 'الصورة مش واضحة. صوّرها تاني في نور كويس.', suspension: 'بنراجع شكوى من عميل.' },
  en: {
    document: 'The photo is blurred. Take it again in good light.',
    suspension: 'We are looking into a complaint.',
  },
};

const decide = ({ id }, decision, body = {}) => callAsStaff('post', `/ops/captains/${id}/${decision}`, body);

async function rejectDocument(captain) {
  const review = { status: 'rejected', reason: REASONS[captain.language].document };
  await callAsStaff('put', `/ops/applications/${captain.id}/documents/id_front`, review);
  await decide(captain, 'reject');
}

const DECISIONS = [
  { label: 'Approve me', when: 'under_review', make: (captain) => decide(captain, 'approve') },
  { label: 'Reject a document', when: 'under_review', make: rejectDocument },
  {
    label: 'Suspend me',
    when: 'approved',
    make: (captain) => decide(captain, 'suspend', { reason: REASONS[captain.language].suspension }),
  },
  { label: 'Reinstate me', when: 'suspended', make: (captain) => decide(captain, 'reinstate') },
];

export function OperationsCard() {
  const { captain } = usePhone();
  const config = useConfig();
  const staff = useServer('/dev/logins')?.staff ?? {};

  const setMaintenance = (maintenance) =>
    callAsStaff('patch', '/ops/config', {
      maintenance,
      maintenanceUntil: maintenance ? new Date(Date.parse(config.serverTime) + HOUR) : null,
    });

  return (
    <Card icon={IoShieldCheckmark} title="Operations" aside={captain && inWords(captain.status)}>
      <div className="chips">
        {DECISIONS.map(({ label, when, make }) => (
          <Action key={label} disabled={captain?.status !== when} run={() => make(captain)}>
            {label}
          </Action>
        ))}
      </div>
      <Switch label="Maintenance for an hour" on={config?.maintenance ?? false} set={setMaintenance} />
      <a className="row" href="/console/" target="_blank">
        <b>Open the console</b>
        <IoOpenOutline aria-hidden />
      </a>
      <div className="chips">
        {Object.entries(staff).map(([name, value]) => (
          <Action key={name} title={`Copy the ${name}`} run={() => copy(value)}>
            <code>{value}</code>
          </Action>
        ))}
      </div>
    </Card>
  );
}
