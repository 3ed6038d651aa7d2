import type { CSSProperties, ReactElement } from 'react';

import { COLORS, RADIUS, SHADOWS, SPACING } from '@/constants/theme';
import { DEMO_ACCOUNTS } from '@dev/demo/demoAccounts';

import { DeviceControls } from './DeviceControls';

/** Loads this page again in a phone-size frame, so that sheets and dialogs are phone-size too. */
export function DesktopFrame(): ReactElement {
  return (
    <main style={styles.page}>
      <iframe title="Sterwood" src={window.location.href} style={styles.phone} />
      <aside style={styles.panel}>
        <h1 style={styles.title}>Sterwood preview</h1>
        <h2 style={styles.heading}>Test logins</h2>
        {Object.values(DEMO_ACCOUNTS).map(({ displayName, email, password }) => (
          <p key={email}>
            {displayName}
            <br />
            <code style={styles.credential}>{email}</code> /{' '}
            <code style={styles.credential}>{password}</code>
          </p>
        ))}
        <h2 style={styles.heading}>Simulated phone</h2>
        <DeviceControls />
        <p>Drop a KML or KMZ file on the phone to open it with Sterwood.</p>
      </aside>
    </main>
  );
}

const styles = {
  page: {
    display: 'flex',
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2 * SPACING.xl,
    background: COLORS.border,
    color: COLORS.textSecondary,
    font: '14px/1.5 system-ui, sans-serif',
  },
  phone: {
    flex: 'none',
    width: 390,
    height: 'min(844px, 96vh)',
    border: 0,
    borderRadius: RADIUS.header,
    background: COLORS.background,
    ...SHADOWS.floating,
  },
  panel: { width: 280, maxHeight: '96vh', overflowY: 'auto' },
  title: { color: COLORS.primary, fontSize: 24 },
  heading: { color: COLORS.text, fontSize: 15, marginTop: SPACING.xxl },
  credential: { color: COLORS.text, userSelect: 'all' },
} satisfies Record<string, CSSProperties>;
