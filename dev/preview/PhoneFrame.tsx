import type { CSSProperties, ReactNode } from 'react';
import { useTheme } from '../../src/theme/ThemeContext';

interface Props {
  label: string;
  children: ReactNode;
}

/** Exposes the app's colors to the frame's stylesheet as CSS variables. */
export function PhoneFrame({ label, children }: Props): ReactNode {
  const variables = Object.fromEntries(
    Object.entries(useTheme().colors).map(([name, value]) => [
      `--${name}`,
      value,
    ]),
  ) as CSSProperties;
  return (
    <section className="phone" aria-label={label} style={variables}>
      <div className="status-bar" aria-hidden>
        9:41
      </div>
      <div className="screen">{children}</div>
    </section>
  );
}
