import { Table, VisuallyHidden } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { Change, Figure } from './figures.jsx';

/** Figures beside those of the period before. A row is `{ label, name, read?, isTotal? }`. */
export function Comparison({ rows, report: { totals, before, isUnfinished }, period }) {
  const { t } = useTranslation('reports');
  return (
    <Table.ScrollContainer minWidth={300} type="native">
      <Table verticalSpacing={8} horizontalSpacing={4}>
        <Table.Thead c="dimmed" fz="xs">
          <Table.Tr>
            <Table.Th>
              <VisuallyHidden>{t('figure')}</VisuallyHidden>
            </Table.Th>
            <Table.Th>{t('now')}</Table.Th>
            <Table.Th>{t('before')}</Table.Th>
            <Table.Th>{t('change')}</Table.Th>
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {rows.map(({ name, label = t(`figures.${name}`), read = (figures) => figures[name], isTotal }) => (
            <Table.Tr key={label}>
              <Table.Th scope="row" fw={isTotal ? 800 : 500}>
                {label}
              </Table.Th>
              <Table.Td fw={isTotal ? 800 : 700}>
                <Figure name={name} value={read(totals)} period={period} />
              </Table.Td>
              <Table.Td c="dimmed">
                <Figure name={name} value={read(before)} period={{ ...period, ...before }} />
              </Table.Td>
              <Table.Td>
                <Change name={name} value={read(totals)} before={read(before)} isUnfinished={isUnfinished} />
              </Table.Td>
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
    </Table.ScrollContainer>
  );
}
