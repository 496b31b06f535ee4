import type { ReactElement, ReactNode } from 'react';
import { SWITCH_LABELS, type NetworkSwitches, type SwitchName } from '@/dev/fakes/network-switches';

const FRAME_CSS = `
  .phone { display: flex; flex: 1; min-width: 0; overflow: hidden }
  .dev-panel { display: none }
  @media (min-width: 720px) {
    #root { align-items: center; justify-content: center; gap: 32px; background: #dde3eb }
    .phone { flex: 0 0 390px; height: min(844px, 100vh - 32px); border: 8px solid #0b1420; border-radius: 32px }
    .dev-panel { display: grid; gap: 12px; padding: 16px; font: 16px system-ui; color: #0b1420 }
  }`;

/** On a wide window, shows the app at phone width with the dev panel beside it. */
export function PreviewFrame({ switches, children }: { switches: NetworkSwitches; children: ReactNode }): ReactElement {
  return (
    <>
      <style>{FRAME_CSS}</style>
      <div className="phone">{children}</div>
      <fieldset className="dev-panel">
        <legend>Dev panel</legend>
        {Object.entries(SWITCH_LABELS).map(([name, label]) => (
          <label key={name}>
            <input type="checkbox" onChange={(event) => switches.setSwitch(name as SwitchName, event.target.checked)} />{' '}
            {label}
          </label>
        ))}
      </fieldset>
    </>
  );
}
