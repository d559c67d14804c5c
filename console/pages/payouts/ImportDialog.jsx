import { Alert, Button, Group, List, Modal, Stack, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { IoWarning } from 'react-icons/io5';
import { Fact, Facts, toast, UserText } from '../../components/index.js';
import { useApiMutation, useFormat } from '../../hooks/index.js';

const resultsIn = ({ paid, failed }) => paid.count + failed.count;

function Problems({ report: { problems, problemsCount } }) {
  const { t } = useTranslation('payouts');
  return (
    <Alert color="warning" icon={<IoWarning size={20} />} title={t('import.problems', { count: problemsCount })}>
      <List size="sm" spacing={4}>
        {problems.map(({ row, message }) => (
          <List.Item key={row}>
            <b>{t('import.row', { row })}</b> {message}
          </List.Item>
        ))}
      </List>
      <Text size="sm" mt="xs">
        {problemsCount > problems.length && `${t('import.firstOnly', { number: problems.length })} `}
        {t('import.mend')}
      </Text>
    </Alert>
  );
}

/** What a results file would do. Nothing is recorded until that is confirmed. */
export function ImportDialog({ file, report, onClose }) {
  const { t } = useTranslation('payouts');
  const format = useFormat();
  const record = useApiMutation('opsImportPayoutResults', {
    onSuccess(done) {
      toast(t('import.done', { count: resultsIn(done) }));
      onClose();
    },
  });
  const count = resultsIn(report);
  const tally = (part) => t('import.tally', { count: part.count, amount: format.money(part.totalEgp) });

  return (
    <Modal opened size="lg" title={t('import.title')} withCloseButton={false} onClose={onClose}>
      <Stack>
        <Facts>
          <Fact label={t('import.file')}>
            <UserText>{file.name}</UserText>
          </Fact>
          <Fact label={t('import.paid')}>{report.paid.count > 0 && tally(report.paid)}</Fact>
          <Fact label={t('import.failed')}>{report.failed.count > 0 && tally(report.failed)}</Fact>
          <Fact label={t('import.unchanged')}>{report.unchangedCount > 0 && format.number(report.unchangedCount)}</Fact>
          <Fact label={t('import.blank')}>{report.blankCount > 0 && format.number(report.blankCount)}</Fact>
        </Facts>
        {report.problemsCount > 0 && <Problems report={report} />}
        <Text c="dimmed" size="sm">
          {t(count ? 'import.final' : 'import.nothing')}
        </Text>
        <Group justify="flex-end" gap="xs">
          <Button variant="default" onClick={onClose}>
            {t(count ? 'cancel' : 'close')}
          </Button>
          {count > 0 && (
            <Button loading={record.isPending} onClick={() => record.mutate({ file })}>
              {t('import.confirm', { count })}
            </Button>
          )}
        </Group>
      </Stack>
    </Modal>
  );
}
