import { SAMPLE_PROMOTIONS, seedPromotions } from '../../dev/backend/seeds/promotions.js';
import { expect, inBothLanguages, test } from '../browser/fixtures.js';

inBothLanguages((language) => {
  test('the carousel starts at the start of the line, swipes the way it is read, and reaches every promotion', async ({
    server,
    open,
  }) => {
    await seedPromotions(server.services);
    const app = await open({ as: await server.newCaptain() });
    const { mouse } = app.page;
    const isArabic = language === 'ar';
    const cards = SAMPLE_PROMOTIONS.map(({ titleAr, titleEn }) => app.page.getByText(isArabic ? titleAr : titleEn));

    async function expectPromotion(number) {
      await expect(app.page.getByLabel(app.t('promotions:position', { number, total: 3 }))).toBeVisible();
      await expect(cards[number - 1]).toBeInViewport({ ratio: 0.99 });
    }

    await app.button('promotions:next').scrollIntoViewIfNeeded();
    await expectPromotion(1);
    const [first, second] = [await cards[0].boundingBox(), await cards[1].boundingBox()];
    expect(second.x < first.x).toBe(isArabic);

    for (const number of [2, 3]) {
      await mouse.move(isArabic ? 60 : 330, first.y + 10);
      await mouse.down();
      await mouse.move(isArabic ? 330 : 60, first.y + 10, { steps: 30 });
      await mouse.up();
      await expectPromotion(number);
    }
    await expect(app.page.getByRole('dialog')).toHaveCount(0);
    await cards[2].click();
    await app.button('ok').click();
    await app.button('promotions:previous').click();
    await expectPromotion(2);
  });
});

test('a promotion that is published in the console, and then removed, reaches Home with no reload', async ({
  server,
  open,
  openConsole,
}) => {
  const app = await open({ as: await server.newCaptain() });
  const desk = await openConsole({ as: 'support', path: 'promotions' });
  await desk.button('promotions:create').click();
  const form = desk.dialog();
  for (const [name, arabic, english] of [
    ['title', 'بنزين ببلاش', 'Free fuel'],
    ['text', 'يوم الجمعة بس', 'On Friday'],
  ]) {
    const label = desk.t(`promotions:fields.${name}`);
    await form.field('form.inArabic', { label }).fill(arabic);
    await form.field('form.inEnglish', { label }).fill(english);
  }
  await form.field('promotions:fields.areas').fill(server.homeArea.nameAr);
  await desk.page.getByRole('option').click();
  await form.field('promotions:fields.areas').blur();
  await form.button('promotions:publish').click();
  await expect(desk.row('بنزين ببلاش').shown(server.homeArea.nameAr)).toBeVisible();

  await app.shown('بنزين ببلاش').click();
  await expect(app.shown('يوم الجمعة بس')).toBeVisible();
  await desk.button('remove').click();
  await desk.dialog().button('remove').click();
  await expect(app.page.getByText('بنزين ببلاش')).toHaveCount(0);
});
