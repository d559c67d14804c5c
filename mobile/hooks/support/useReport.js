import { ReportInput, Ticket } from '@sekka/core/contract/support.js';
import { useFormik } from 'formik';
import { useEffect, useState } from 'react';
import { useServices } from '../../context/ServicesContext.js';
import { useDelivery } from '../delivery/useDelivery.js';
import { useSave } from '../outbox/useSave.js';
import { useApiQuery } from '../useApiQuery.js';
import { usePhoto } from '../usePhoto.js';
import { useValidate } from '../useValidate.js';

const findTransaction = (client, id) =>
  client
    .getQueriesData({ queryKey: ['listTransactions'] })
    .flatMap(([, data]) => data?.pages?.flatMap(({ items }) => items) ?? [])
    .find((transaction) => transaction.id === id);

/** As much of the subject as the phone has. The server fills in the rest from the ids. */
function useAbout({ orderId, transactionId, bookingId }) {
  const { queries } = useServices();
  const { order } = useDelivery();
  const active = order?.id === orderId ? order : null;
  const past = useApiQuery('getOrder', { params: { id: orderId } }, { enabled: Boolean(orderId) && !active });
  const booking = useApiQuery('getBooking', { params: { id: bookingId } }, { enabled: Boolean(bookingId) });
  const [transaction] = useState(() => findTransaction(queries.client, transactionId));
  return Ticket.shape.about.parse({ order: active ?? past.data, shift: booking.data?.shift, transaction });
}

/** The form of a report. Each `subject`, `{ question, orderId, transactionId, bookingId }`, keeps its own draft and photo. */
export function useReport(subject, onSaved) {
  const { question, orderId, transactionId, bookingId } = subject;
  const { drafts, tickets } = useServices();
  const name = [question ? 'question' : 'report', orderId, transactionId ?? bookingId].join(':');
  const photo = usePhoto(name);
  const about = useAbout(subject);
  const save = useSave();
  const [initialValues] = useState(
    () => drafts.get(name)?.values ?? { category: question ? 'question' : '', note: '' },
  );

  async function onSubmit(values) {
    const report = ReportInput.parse({ ...values, orderId, transactionId, bookingId });
    if (!(await save(tickets.report(report, { about, photoUri: photo.draft?.uri })))) return;
    await Promise.all([drafts.set(name), photo.discard()]);
    onSaved();
  }

  const form = useFormik({ initialValues, validate: useValidate(ReportInput), onSubmit });
  const { dirty, values } = form;
  const isWorthKeeping = dirty || photo.isTaking;

  useEffect(() => {
    if (isWorthKeeping || drafts.get(name)) drafts.set(name, { report: subject, values });
  }, [drafts, isWorthKeeping, name, subject, values]);

  return { form, photo, about };
}
