import { routes } from '@sekka/core/contract/app.js';
import { useFormik } from 'formik';
import { useEffect, useState } from 'react';
import { shallow } from 'zustand/shallow';
import { useServices } from '../../context/ServicesContext.js';
import { useApiMutation } from '../useApiMutation.js';
import { useCaptain } from '../useAppData.js';
import { useValidate } from '../useValidate.js';

const Profile = routes.updateMe.body.pick({ name: true, vehicleType: true, areaId: true }).required();

/** `pickedAreaId` is what the area picker came back with. */
export function useProfileForm({ pickedAreaId, onSaved }) {
  const { signUp } = useServices();
  const { name, vehicleType, areaId } = useCaptain();
  const onAccount = { name: name ?? '', vehicleType, areaId };
  const [initialValues] = useState(signUp.store.getState().profile ?? onAccount);

  const save = useApiMutation('updateMe', {
    onSuccess() {
      signUp.keep({ profile: null });
      onSaved?.();
    },
  });
  const form = useFormik({
    initialValues,
    validate: useValidate(Profile),
    onSubmit: (values) => save.mutate({ body: Profile.parse(values) }),
  });

  const { values, setFieldValue } = form;
  const draft = shallow(values, onAccount) ? null : values;
  useEffect(() => signUp.keep({ profile: draft }), [draft, signUp]);
  useEffect(() => {
    if (pickedAreaId) setFieldValue('areaId', pickedAreaId);
  }, [pickedAreaId, setFieldValue]);

  return { form, isSaving: save.isPending, failure: save.error?.message };
}
