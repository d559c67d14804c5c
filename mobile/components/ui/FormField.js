import { useField, useFormikContext } from 'formik';
import { useEffect, useRef } from 'react';
import { Field } from './Field.js';

/** A refused submit focuses the first wrong field. That scrolls it into view, so the button never seems to do nothing. */
function useFocusWhenRefused(name) {
  const { errors, isSubmitting, submitCount } = useFormikContext();
  const input = useRef(null);
  const answeredCount = useRef(submitCount);
  useEffect(() => {
    if (isSubmitting || submitCount === answeredCount.current) return;
    answeredCount.current = submitCount;
    if (Object.keys(errors)[0] === name) input.current.focus();
  }, [errors, isSubmitting, submitCount, name]);
  return input;
}

/** A `Field` bound to `name` in the Formik form around it. Its error shows once it has been left or submitted. */
export function FormField({ name, ...props }) {
  const [{ value }, { touched, error }, { setValue, setTouched }] = useField(name);
  const input = useFocusWhenRefused(name);
  return (
    <Field
      ref={input}
      value={value}
      error={touched ? error : undefined}
      onChangeText={(text) => setValue(text)}
      onBlur={() => value && setTouched(true)}
      {...props}
    />
  );
}
