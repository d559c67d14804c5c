export const up = (knex) =>
  knex.raw(`
    create table governorates (
      id smallint primary key check (id between 1 and 27),
      name_en text not null unique,
      name_ar text not null unique
    );

    insert into governorates (id, name_en, name_ar) values
      (1, 'Cairo', 'القاهرة'),
      (2, 'Giza', 'الجيزة'),
      (3, 'Alexandria', 'الإسكندرية'),
      (4, 'Qalyubia', 'القليوبية'),
      (5, 'Dakahlia', 'الدقهلية'),
      (6, 'Sharqia', 'الشرقية'),
      (7, 'Gharbia', 'الغربية'),
      (8, 'Monufia', 'المنوفية'),
      (9, 'Beheira', 'البحيرة'),
      (10, 'Kafr El Sheikh', 'كفر الشيخ'),
      (11, 'Damietta', 'دمياط'),
      (12, 'Port Said', 'بورسعيد'),
      (13, 'Ismailia', 'الإسماعيلية'),
      (14, 'Suez', 'السويس'),
      (15, 'North Sinai', 'شمال سيناء'),
      (16, 'South Sinai', 'جنوب سيناء'),
      (17, 'Faiyum', 'الفيوم'),
      (18, 'Beni Suef', 'بني سويف'),
      (19, 'Minya', 'المنيا'),
      (20, 'Asyut', 'أسيوط'),
      (21, 'Sohag', 'سوهاج'),
      (22, 'Qena', 'قنا'),
      (23, 'Luxor', 'الأقصر'),
      (24, 'Aswan', 'أسوان'),
      (25, 'Red Sea', 'البحر الأحمر'),
      (26, 'New Valley', 'الوادي الجديد'),
      (27, 'Matrouh', 'مطروح');

    create table areas (
      id uuid primary key default gen_random_uuid(),
      seq bigint generated always as identity unique,
      governorate_id smallint not null references governorates,
      name_ar text not null,
      name_en text not null,
      open boolean not null,
      polygon jsonb not null check (polygon->>'type' in ('Polygon', 'MultiPolygon'))
    );
  `);

export const down = (knex) => knex.raw('drop table areas, governorates');
