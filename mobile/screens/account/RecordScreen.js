import { useTranslation } from 'react-i18next';
import {
  Card,
  Column,
  Header,
  Hint,
  IconTile,
  ProgressBar,
  QueryView,
  Row,
  Screen,
  Text,
} from '../../components/ui/index.js';
import { useFormat } from '../../context/FormatContext.js';
import { useApiQuery } from '../../hooks/useApiQuery.js';
import { useWallet } from '../../hooks/wallet/useWallet.js';

const FIGURES = {
  trips: { icon: 'cube', tone: 'accent', unit: 'number' },
  acceptedPct: { icon: 'checkmark-circle', tone: 'success', unit: 'percent' },
  onTimePct: { icon: 'timer', tone: 'success', unit: 'percent' },
  onlineHours: { icon: 'time', tone: 'info', unit: 'number' },
  noShows: { icon: 'calendar', tone: 'neutral', unit: 'number' },
  flagged: { icon: 'eye', tone: 'neutral', unit: 'number' },
  owedEgp: { icon: 'cash', tone: 'warning', unit: 'money' },
};

function Figure({ name, value }) {
  const { t } = useTranslation('record');
  const format = useFormat();
  const { unit, ...look } = FIGURES[name];
  const isKnown = Number.isFinite(value);
  return (
    <Card>
      <Column gap="sm">
        <Row>
          <IconTile size={40} {...look} />
          <Column grow>
            <Text variant="strong">{t(`${name}.title`)}</Text>
          </Column>
          <Text variant={unit === 'money' ? 'strong' : 'headline'}>{isKnown ? format[unit](value) : '–'}</Text>
        </Row>
        {unit === 'percent' && isKnown && <ProgressBar label={t(`${name}.title`)} value={value / 100} />}
        <Hint>{t(`${name}.meaning`)}</Hint>
      </Column>
    </Card>
  );
}

/** The figures that staff see about this captain, each with what it means. */
export function RecordScreen({ navigation }) {
  const { t } = useTranslation('record');
  const record = useApiQuery('getRecord', {}, { staleTime: 0 });
  const owedEgp = Math.max(0, -useWallet().data?.balanceEgp);
  const header = <Header title={t('title')} subtitle={t('subtitle')} onBack={navigation.goBack} />;
  return (
    <Screen header={header} onRefresh={record.refetch}>
      <QueryView query={record}>
        {(figures) =>
          Object.keys(FIGURES).map((name) => <Figure key={name} name={name} value={{ ...figures, owedEgp }[name]} />)
        }
      </QueryView>
    </Screen>
  );
}
