import { DAY } from '@sekka/core/rules/time.js';
import { searchQueries } from '../search.js';

const BATCH = 500;

/** The fields of an order that tell who its customer is or where they live. */
const CUSTOMER_FIELDS = ['customerName', 'customerPhone', 'dropAddress', 'dropNote', 'dropLat', 'dropLng'];

/**
 * Erases the customer from one batch of the orders that closed long enough ago, and gives how many there were. The pin
 * is rounded to about a kilometre, and the captain's trail goes too, since it ends at the customer's door.
 */
export const createCustomerErasure =
  ({ db, presence, settings }) =>
  (now) =>
    db.transaction(async () => {
      const erased = await db.rows(
        `update orders set
           customer_erased_at = :now, customer_name = null, customer_phone = null, delivery_code = null,
           drop_address = '', drop_note = null,
           drop_lat = round(drop_lat * 100) / 100, drop_lng = round(drop_lng * 100) / 100,
           revisions = to_jsonb(array(
             select change || jsonb_build_object(
               'from', (change -> 'from') - cast(:fields as text[]), 'to', (change -> 'to') - cast(:fields as text[]))
             from jsonb_array_elements(revisions) change
           ))
         where id = any(array(
           select id from orders where closed_at <= :closedBy and customer_erased_at is null
           order by closed_at limit ${BATCH} for no key update skip locked
         ))
         returning id, seq, external_id, store_name`,
        { now, fields: CUSTOMER_FIELDS, closedBy: new Date(now - settings.current().customerDays * DAY) },
      );
      if (!erased.length) return 0;
      await searchQueries(db).reindex(erased);
      await presence.eraseTrailsOf(erased.map(({ id }) => id));
      return erased.length;
    });
