import type { CSSProperties, ReactElement } from 'react';
import { useStore } from 'zustand';

import { SPACING } from '@/constants/theme';
import type { Position } from '@/domain/records';
import type { LocationAccess } from '@/services/location';
import { DEMO_USER_POSITION } from '@dev/demo/district/userPosition';

import { simulatedDevice } from '../simulatedDevice';

const ACCESS_LABELS: Record<LocationAccess, string> = {
  granted: 'Allowed',
  undetermined: 'Not asked yet',
  denied: 'Refused',
  blocked: 'Refused for good',
  servicesOff: 'Switched off',
};

const POSITION_FIELDS: {
  name: keyof Position;
  label: string;
  min: number;
  max: number;
  step: number;
}[] = [
  { name: 'lat', label: 'Latitude', min: -90, max: 90, step: 0.0005 },
  { name: 'lng', label: 'Longitude', min: -180, max: 180, step: 0.0005 },
  { name: 'accuracyM', label: 'Accuracy (m)', min: 1, max: 1000, step: 1 },
];

export function DeviceControls(): ReactElement {
  const device = useStore(simulatedDevice);
  const position = device.position ?? DEMO_USER_POSITION;

  function changePosition(name: keyof Position, input: HTMLInputElement): void {
    const { rangeOverflow, rangeUnderflow } = input.validity;
    if (Number.isNaN(input.valueAsNumber) || rangeOverflow || rangeUnderflow) return;
    simulatedDevice.setState({ position: { ...position, [name]: input.valueAsNumber } });
  }

  return (
    <>
      <label style={styles.row}>
        Location
        <select
          style={styles.control}
          value={device.locationAccess}
          onChange={({ target }) =>
            simulatedDevice.setState({ locationAccess: target.value as LocationAccess })
          }
        >
          {Object.entries(ACCESS_LABELS).map(([access, label]) => (
            <option key={access} value={access}>
              {label}
            </option>
          ))}
        </select>
      </label>
      {POSITION_FIELDS.map(({ name, label, ...range }) => (
        <label key={name} style={styles.row}>
          {label}
          <input
            type="number"
            style={styles.control}
            {...range}
            defaultValue={position[name] ?? ''}
            onChange={({ target }) => changePosition(name, target)}
          />
        </label>
      ))}
      <label style={styles.row}>
        Camera allowed
        <input
          type="checkbox"
          checked={device.isCameraAllowed}
          onChange={({ target }) => simulatedDevice.setState({ isCameraAllowed: target.checked })}
        />
      </label>
    </>
  );
}

const styles = {
  row: {
    display: 'flex',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: SPACING.sm,
  },
  control: { boxSizing: 'border-box', width: 150, padding: SPACING.xs, font: 'inherit' },
} satisfies Record<string, CSSProperties>;
