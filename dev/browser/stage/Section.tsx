import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';

interface Props {
  icon: LucideIcon;
  title: string;
  hint?: ReactNode;
  children: ReactNode;
}

export function Section({
  icon: Icon,
  title,
  hint,
  children,
}: Props): ReactElement {
  return (
    <section aria-label={title}>
      <h2>
        <Icon size={16} aria-hidden /> {title}
      </h2>
      {hint && <p className="hint">{hint}</p>}
      {children}
    </section>
  );
}
