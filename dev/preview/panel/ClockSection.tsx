import type { ReactElement } from 'react';
import type { OffsetClock } from '../services/OffsetClock';
import { formatDateTime } from './formatDateTime';

const MINUTE_MS = 60_000;
const STEPS = [
  { label: '+1 min', durationMs: MINUTE_MS },
  { label: '+1 hour', durationMs: 60 * MINUTE_MS },
  { label: '+1 day', durationMs: 24 * 60 * MINUTE_MS },
];

export function ClockSection({ clock }: { clock: OffsetClock }): ReactElement {
  return (
    <section>
      <h2>Clock</h2>
      <strong>{formatDateTime(clock.now())}</strong>
      <div className="buttons">
        <button onClick={() => clock.setTime(clock.now() - 60 * MINUTE_MS)}>−1 hour</button>
        {STEPS.map(({ label, durationMs }) => (
          <button key={label} onClick={() => clock.advance(durationMs)}>
            {label}
          </button>
        ))}
        <button onClick={() => clock.resetToRealTime()}>Now</button>
      </div>
    </section>
  );
}
