import { useMutation } from '@tanstack/react-query';
import { createContext, use, useId } from 'react';

const RunContext = createContext(null);

/** Runs the work of the controls in it, and shows the sentence that the work gave, or why it failed. */
export function Card({ icon: Icon, title, aside, children }) {
  const { mutate, data, error } = useMutation({ mutationFn: async (work) => work() });
  return (
    <section className="card" aria-label={title}>
      <header>
        <Icon aria-hidden />
        <h2>{title}</h2>
        <small dir="auto">{aside}</small>
      </header>
      <RunContext value={mutate}>{children}</RunContext>
      <output className={error ? 'failed' : ''}>{error?.message ?? (typeof data === 'string' ? data : null)}</output>
    </section>
  );
}

export function Action({ run: work, look = 'chip', ...props }) {
  const run = use(RunContext);
  return <button type="button" className={look} onClick={() => run(work)} {...props} />;
}

export function Switch({ label, on, set }) {
  const run = use(RunContext);
  return (
    <label className="setting">
      {label}
      <input type="checkbox" role="switch" checked={on} onChange={() => run(() => set(!on))} />
    </label>
  );
}

export function Choice({ label, value, options, set }) {
  const run = use(RunContext);
  const id = useId();
  return (
    <div className="setting">
      <label htmlFor={id}>{label}</label>
      <select id={id} value={value} onChange={({ target: { value: chosen } }) => run(() => set(chosen))}>
        {Object.entries(options).map(([option, words]) => (
          <option key={option} value={option}>
            {words}
          </option>
        ))}
      </select>
    </div>
  );
}

export const copy = (text) => navigator.clipboard.writeText(text).then(() => 'Copied.');

/** `on_break` and `supportAgent` as "On break" and "Support agent". */
export function inWords(name) {
  const words = name.replace(/_|(?=[A-Z])/g, ' ').toLowerCase();
  return words[0].toUpperCase() + words.slice(1);
}
