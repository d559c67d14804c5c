export const up = (knex) =>
  knex.raw(`
    -- Undoes a statement of several writes when one of them did not find its row. The server then tries again.
    create function expect_row(matched bigint) returns bigint language plpgsql as $$
    begin
      if matched = 0 then
        raise serialization_failure using message = 'a row was not as expected; the server will try again';
      end if;
      return matched;
    end $$;
  `);

export const down = (knex) => knex.raw('drop function expect_row');
