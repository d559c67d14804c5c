import { useField } from 'formik';
import { Field } from './Field.js';

/** A `Field` bound to `name` in the Formik form around it. Its error shows once it has been left or submitted. */
export function FormField({ name, ...props }) {
  const [{ value }, { touched, error }, { setValue, setTouched }] = useField(name);
  return (
    <Field
      value={value}
      error={touched ? error : undefined}
      onChangeText={(text) => setValue(text)}
      onBlur={() => value && setTouched(true)}
      {...props}
    />
  );
}
