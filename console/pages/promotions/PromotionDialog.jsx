import { MultiSelect, Select, SimpleGrid } from '@mantine/core';
import { PROMOTION_ARTS, PROMOTION_LINKS } from '@sekka/core/contract/promotions.js';
import { DAY, MINUTE } from '@sekka/core/rules/time.js';
import { useTranslation } from 'react-i18next';
import { BilingualFields, DateTimeField, FormDialog } from '../../components/index.js';
import { useAreas, useFormat } from '../../hooks/index.js';
import { PromotionPreview } from './PromotionArt.jsx';

export function newPromotion(now) {
  const start = now - (now % MINUTE);
  const [startsAt, endsAt] = [start, start + 7 * DAY].map((time) => new Date(time).toISOString());
  return {
    titleAr: '',
    titleEn: '',
    textAr: '',
    textEn: '',
    art: 'coins',
    linkTo: null,
    areaIds: [],
    startsAt,
    endsAt,
  };
}

export function PromotionDialog({ promotion: { id, ...initialValues }, onClose }) {
  const { t } = useTranslation('promotions');
  const { areas } = useAreas();
  const { localized } = useFormat();
  const choices = (values, words) => values.map((value) => ({ value, label: t(`${words}.${value}`) }));
  const purpose = id
    ? { route: 'opsUpdatePromotion', request: { params: { id } }, title: t('change'), done: t('saved') }
    : { route: 'opsCreatePromotion', title: t('create'), submitLabel: t('publish'), done: t('published') };

  return (
    <FormDialog size="xl" initialValues={initialValues} onClose={onClose} {...purpose}>
      {(form) => (
        <>
          <SimpleGrid cols={{ base: 1, xs: 2 }}>
            <PromotionPreview dir="rtl" art={form.values.art} title={form.values.titleAr} />
            <PromotionPreview dir="ltr" art={form.values.art} title={form.values.titleEn} />
          </SimpleGrid>
          <BilingualFields form={form} name="title" label={t('fields.title')} />
          <BilingualFields form={form} name="text" label={t('fields.text')} rows={3} />
          <SimpleGrid cols={{ base: 1, xs: 2 }}>
            <Select
              label={t('fields.art')}
              allowDeselect={false}
              data={choices(PROMOTION_ARTS, 'art')}
              {...form.getInputProps('art')}
            />
            <Select
              clearable
              clearButtonProps={{ 'aria-label': t('noButton') }}
              label={t('fields.linkTo')}
              placeholder={t('noButton')}
              data={choices(PROMOTION_LINKS, 'link')}
              {...form.getInputProps('linkTo')}
            />
            <DateTimeField label={t('fields.startsAt')} {...form.getInputProps('startsAt')} />
            <DateTimeField label={t('fields.endsAt')} {...form.getInputProps('endsAt')} />
          </SimpleGrid>
          <MultiSelect
            searchable
            label={t('fields.areas')}
            data={areas.map((area) => ({ value: area.id, label: localized(area) }))}
            description={t('areasHint')}
            {...form.getInputProps('areaIds')}
          />
        </>
      )}
    </FormDialog>
  );
}
