import { LESSONS } from '../content/lessons.js';
import { QUESTIONS } from '../content/questions.js';

export async function up(knex) {
  await knex.raw(`
    create table lessons (
      id uuid primary key default gen_random_uuid(),
      seq bigint generated always as identity unique,
      title_ar text not null,
      title_en text not null,
      text_ar text not null,
      text_en text not null,
      built_in text,
      -- { ar: { key, bytes }, en }: videos in the file store, which take the place of the built-in ones.
      uploads jsonb not null default '{}'
    );

    create table quiz_questions (
      id uuid primary key default gen_random_uuid(),
      seq bigint generated always as identity unique,
      lesson_id uuid not null references lessons,
      text_ar text not null,
      text_en text not null,
      options jsonb not null,
      answer smallint not null check (answer >= 0 and answer < jsonb_array_length(options)),
      edits integer not null default 0
    );

    create table lesson_progress (
      captain_id uuid references captains,
      lesson_id uuid references lessons on delete cascade,
      position_seconds integer not null,
      watched boolean not null,
      primary key (captain_id, lesson_id)
    );
  `);
  const lessons = await knex('lessons').insert(LESSONS, '*');
  await knex('quizQuestions').insert(
    QUESTIONS.map(({ lesson, options, ...question }) => ({
      ...question,
      lessonId: lessons.find(({ builtIn }) => builtIn === lesson).id,
      options: JSON.stringify(options),
    })),
  );
}

export const down = (knex) => knex.raw('drop table lesson_progress, quiz_questions, lessons');
