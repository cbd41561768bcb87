import type { ReactElement } from 'react';

interface LogListProps {
  title: string;
  lines: string[];
}

/** Shows `lines` with the newest first. */
export function LogList({ title, lines }: LogListProps): ReactElement {
  return (
    <section aria-label={title}>
      <h4>{title}</h4>
      <div
        style={{ display: 'flex', flexDirection: 'column-reverse', gap: 8, whiteSpace: 'pre-wrap' }}
      >
        {lines.length === 0
          ? 'Nothing yet.'
          : lines.map((line, index) => <div key={index}>{line}</div>)}
      </div>
    </section>
  );
}
