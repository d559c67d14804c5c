import { Button, Checkbox, TextInput } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { CAPTAIN_STATUSES } from '@sekka/core/contract/enums.js';
import { CAPTAIN_SORTS } from '@sekka/core/contract/ops/captains.js';
import { useTranslation } from 'react-i18next';
import { IoPeopleOutline, IoStorefrontOutline } from 'react-icons/io5';
import { Route, Routes } from 'react-router';
import { Filters, FilterSelect, FormDialog, Money, PagedTable, PageHeader, Panel } from '../../components/index.js';
import { useListFilters } from '../../components/useListFilters.jsx';
import { useOpen, usePagedQuery, useUrlParam } from '../../hooks/index.js';
import { CaptainBadges } from './CaptainHeader.jsx';
import { CaptainView } from './CaptainView.jsx';
import { RECORD_FIGURES, RecordFigure } from './Record.jsx';
import { useCaptainColumns } from './useCaptainColumns.jsx';

function PartnerDialog({ onClose }) {
  const { t } = useTranslation('captains');
  return (
    <FormDialog
      route="opsRecordPartner"
      title={t('partner.title')}
      hint={t('partner.hint')}
      done={t('partner.done')}
      initialValues={{ phone: '', inviteCode: '' }}
      onClose={onClose}
    >
      {(form) => (
        <>
          <TextInput type="tel" label={t('partner.phone')} autoComplete="off" {...form.getInputProps('phone')} />
          <TextInput label={t('inviteCode')} autoComplete="off" {...form.getInputProps('inviteCode')} />
        </>
      )}
    </FormDialog>
  );
}

const balanceOf = ({ balanceEgp }) => <Money egp={balanceEgp} c={balanceEgp < 0 ? 'danger' : undefined} />;

function CaptainList() {
  const { t } = useTranslation('captains');
  const open = useOpen();
  const [recordingPartner, partnerDialog] = useDisclosure();
  const { controls, noMatch, ...filters } = useListFilters(t('search'), 'captainStatus', CAPTAIN_STATUSES);
  const [deletionRequested, setDeletionRequested] = useUrlParam('leaving');
  const [sort, setSort] = useUrlParam('sort');
  const [identity, , area] = useCaptainColumns();
  const figures = RECORD_FIGURES.map((name) => ({
    accessor: name,
    title: t(`record.${name}`),
    render: ({ record }) => <RecordFigure record={record} name={name} />,
  }));
  const emptyWords = deletionRequested ? 'noneLeaving' : 'empty';

  return (
    <>
      <PageHeader title={t('title')} subtitle={t('subtitle')}>
        <Button color="neutral" leftSection={<IoStorefrontOutline size={18} />} onClick={partnerDialog.open}>
          {t('partner.title')}
        </Button>
      </PageHeader>
      <Panel>
        <Filters>
          {controls}
          <FilterSelect
            label={t('sort.label')}
            all={t('sort.newest')}
            values={CAPTAIN_SORTS}
            wordsOf={(each) => t(`sort.${each}`)}
            value={sort}
            onChange={setSort}
          />
          <Checkbox
            flex="none"
            my={11}
            label={t('leaving')}
            checked={Boolean(deletionRequested)}
            onChange={({ target }) => setDeletionRequested(target.checked)}
          />
        </Filters>
        <PagedTable
          query={usePagedQuery('opsListCaptains', { query: { ...filters, deletionRequested, sort } })}
          empty={noMatch || { icon: IoPeopleOutline, title: t(`${emptyWords}.title`), text: t(`${emptyWords}.text`) }}
          onOpen={({ id }) => open(`/captains/${id}`)}
          columns={[
            identity,
            area,
            { accessor: 'status', title: t('status'), render: (captain) => <CaptainBadges captain={captain} brief /> },
            ...figures,
            { accessor: 'balanceEgp', title: t('balance'), render: balanceOf },
          ]}
        />
      </Panel>
      {recordingPartner && <PartnerDialog onClose={partnerDialog.close} />}
    </>
  );
}

export const Page = () => (
  <Routes>
    <Route index element={<CaptainList />} />
    <Route path=":id" element={<CaptainView />} />
  </Routes>
);
