import glyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import type { ReactNode } from 'react';

export type IconName = keyof typeof glyphs;

export const Glyph = ({ name }: { name: IconName }) => (
  <span className="glyph" aria-hidden>
    {String.fromCodePoint(glyphs[name])}
  </span>
);

interface PaneProps {
  title: string;
  hint?: string;
  /** Stands at the right of the title. */
  control?: ReactNode;
  children: ReactNode;
}

export const Pane = ({ title, hint, control, children }: PaneProps) => (
  <section className="pane" aria-label={title}>
    <header>
      <h2>{title}</h2>
      {control}
      {hint && <p className="hint">{hint}</p>}
    </header>
    {children}
  </section>
);

interface LeverProps {
  label: string;
  on: boolean;
  onChange: (on: boolean) => void;
}

export const Lever = ({ label, on, onChange }: LeverProps) => (
  <label className="lever">
    <input
      type="checkbox"
      role="switch"
      checked={on}
      onChange={({ target }) => onChange(target.checked)}
    />
    {label}
  </label>
);

interface ChoiceProps<V> {
  label: string;
  value: V;
  options: { id: V; name: string }[];
  onChange: (value: V) => void;
}

export const Choice = <V extends string>({
  label,
  value,
  options,
  onChange,
}: ChoiceProps<V>) => (
  <select
    aria-label={label}
    value={value}
    onChange={({ target }) =>
      onChange(options[target.selectedIndex]?.id ?? value)
    }
  >
    {options.map(({ id, name }) => (
      <option key={id} value={id}>
        {name}
      </option>
    ))}
  </select>
);
