import { routes } from '@sekka/core/contract/app.js';
import { useFormik } from 'formik';
import { useEffect, useEffectEvent, useState } from 'react';
import { shallow } from 'zustand/shallow';
import { useServices } from '../../context/ServicesContext.js';
import { useApiMutation } from '../useApiMutation.js';
import { useCaptain } from '../useAppData.js';
import { useLeaveGuard } from '../useLeaveGuard.js';
import { useValidate } from '../useValidate.js';

const Profile = routes.updateMe.body.pick({ name: true, vehicleType: true, areaId: true }).required();

/**
 * As a step of sign-up, the form is kept on the phone until it is saved. With `goBack` it edits a saved profile: then it
 * always opens on what the account holds, and asks before a change is left unsaved.
 * `pickedAreaId` is what the area picker came back with.
 */
export function useProfileForm({ pickedAreaId, goBack }) {
  const { signUp } = useServices();
  const { name, vehicleType, areaId } = useCaptain();
  const isEditing = Boolean(goBack);
  const onAccount = { name: name ?? '', vehicleType, areaId };
  const [initialValues] = useState((!isEditing && signUp.store.getState().profile) || onAccount);

  const save = useApiMutation('updateMe', { onSuccess: () => signUp.keep({ profile: null }) });
  const form = useFormik({
    initialValues,
    validate: useValidate(Profile),
    onSubmit: (values) => save.mutate({ body: Profile.parse(values) }),
  });

  const { values, setFieldValue } = form;
  const isChanged = !shallow(values, onAccount) && !save.isSuccess;
  const draft = isChanged && !isEditing ? values : null;
  const leave = useEffectEvent(() => goBack?.());

  useLeaveGuard(isChanged && isEditing);
  useEffect(() => signUp.keep({ profile: draft }), [draft, signUp]);
  useEffect(() => {
    if (save.isSuccess) leave();
  }, [save.isSuccess]);
  useEffect(() => {
    if (pickedAreaId) setFieldValue('areaId', pickedAreaId);
  }, [pickedAreaId, setFieldValue]);

  return { form, isSaving: save.isPending, failure: save.error?.message };
}
