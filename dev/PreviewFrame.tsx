import './preview.css';

import { useLayoutEffect, type ReactNode } from 'react';

import { applyFontScale } from './fontScale';

/** Shows the app in a phone-sized frame when the window is wide. */
export function PreviewFrame({ fontScale, children }: { fontScale: number; children: ReactNode }) {
  useLayoutEffect(() => applyFontScale(fontScale), [fontScale]);

  return (
    <div className="preview">
      <main className="preview-phone">{children}</main>
      <aside className="preview-controls">
        <h1>Fennel preview</h1>
        <p>The phone app, with browser stand-ins for the phone’s own features.</p>
        <button onClick={() => window.location.assign('/?sampleDayCount=180')}>
          Load sample diary
        </button>
        <p>It fills an empty diary only.</p>
      </aside>
    </div>
  );
}
