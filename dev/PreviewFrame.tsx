import './preview.css';

import type { ReactNode } from 'react';
import { BackHandler } from 'react-native';

import { SAMPLE_PROFILES } from './sampleDiary';

/** Makes the Escape key act as Android's Back, which react-native-web lacks. */
export function emulateBackButton(): void {
  const handlers = new Set<Parameters<typeof BackHandler.addEventListener>[1]>();
  BackHandler.addEventListener = (_eventName, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  };
  window.addEventListener('keydown', (event) => {
    if (event.key === 'Escape') {
      [...handlers].reverse().some((handler) => handler(event));
    }
  });
}

/** Shows the app in a phone-sized frame when the window is wide. */
export function PreviewFrame({ children }: { children: ReactNode }) {
  return (
    <div className="preview">
      <main className="preview-phone">{children}</main>
      <aside className="preview-controls">
        <h1>Fennel preview</h1>
        <p>The phone app, with browser stand-ins for the phone’s own features.</p>
        {SAMPLE_PROFILES.map((profile) => (
          <button
            key={profile}
            onClick={() => window.location.assign(`/?sampleDayCount=180&sampleProfile=${profile}`)}
          >
            Load the {profile} sample
          </button>
        ))}
        <p>A sample fills an empty diary only.</p>
        <p>The Escape key is Android’s Back.</p>
      </aside>
    </div>
  );
}
